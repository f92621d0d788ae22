import { XLSX } from '@bogosa/contract';

import { chooseFiles } from '../../e2e/support/files';
import type { Stage } from '../stage';
import { bothEnds, press, type Step, view, type View } from './view';

export function claimViews({ seller, claims }: Stage): View[] {
  const { buyer, claimable, open, disputed, refunded, late, sheet } = claims;
  const importSheet: Step = async (page) => {
    const file = { name: 'filled.xlsx', mimeType: XLSX, buffer: sheet };
    await chooseFiles(
      page.getByRole('button', { name: /^(Import spreadsheet|엑셀 올리기)/ }),
      file,
    );
    await page.getByText(/^3\. /).waitFor();
  };
  return [
    view('claim-orders', buyer, 'orders'),
    view('claim-late', buyer, `orders/${late.id}`),
    ...bothEnds(view('claim-window', buyer, `orders/${claimable.id}`)),
    ...bothEnds(view('claim-form', buyer, `orders/${claimable.id}/problem`)),
    view('claim-open', buyer, `orders/${open.orderId}`),
    view('claim-disputed', buyer, `orders/${disputed.orderId}`),
    ...bothEnds(view('claim-refunded', buyer, `orders/${refunded.orderId}`)),
    view('seller-claims', seller, 'seller', press(/^(Claims|환불 요청)/, 'tab')),
    view('seller-claim', seller, `orders/${open.orderId}`),
    view('seller-claim-refund', seller, `orders/${open.orderId}`, press(/^(Refund|환불하기)$/)),
    view('seller-correct', seller, `orders/${refunded.orderId}`, press(/^(Correct|운송장 수정)/)),
    view('seller-cancel', seller, `orders/${late.id}`, press(/^(Cancel order|주문 취소하기)/)),
    view('seller-sheet', seller, 'seller/spreadsheet'),
    view('seller-sheet-preview', seller, 'seller/spreadsheet', importSheet),
  ];
}
