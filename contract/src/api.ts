import * as yup from 'yup';

import { accountCalls } from './accounts';
import { addressCalls } from './addresses';
import { cartCalls } from './cart';
import { catalogCalls } from './catalog';
import { chatCalls } from './chat';
import { checkoutCalls } from './checkouts';
import { claimCalls } from './claim-calls';
import { commentCalls } from './comments';
import { endpoint } from './endpoint';
import { feedCalls } from './feed';
import { shown } from './fields';
import { libraryCalls } from './library';
import { mediaCalls } from './media';
import { moderationCalls } from './moderation';
import { operatorCalls } from './operator';
import { orderReviewCalls } from './order-review';
import { orderCalls } from './orders';
import { payeeCalls } from './payees';
import { paymentCalls } from './payments';
import { payoutRunCalls } from './payout-runs';
import { payoutCalls } from './payouts';
import { policyCalls } from './policies';
import { preferenceCalls } from './preferences';
import { renderCalls } from './renders';
import { reportCalls } from './reports';
import { searchCalls } from './search';
import { shippingCalls } from './shipping';
import { standingCalls } from './standing';
import { statementCalls } from './statements';
import { studioCalls } from './studio';
import { timelineCalls } from './timeline';
import { videoCalls } from './videos';

/** Every HTTP call of the product. */
export const api = {
  getHealth: endpoint({
    summary: 'Check that the server and its database answer',
    method: 'get',
    path: '/health',
    access: 'public',
    response: yup.object({ status: shown.text }),
  }),
  ...accountCalls,
  ...preferenceCalls,
  ...mediaCalls,
  ...catalogCalls,
  ...videoCalls,
  ...feedCalls,
  ...cartCalls,
  ...addressCalls,
  ...checkoutCalls,
  ...paymentCalls,
  ...orderCalls,
  ...claimCalls,
  ...shippingCalls,
  ...orderReviewCalls,
  ...studioCalls,
  ...timelineCalls,
  ...payoutCalls,
  ...statementCalls,
  ...commentCalls,
  ...chatCalls,
  ...searchCalls,
  ...libraryCalls,
  ...reportCalls,
  ...operatorCalls,
  ...moderationCalls,
  ...standingCalls,
  ...policyCalls,
  ...payeeCalls,
  ...payoutRunCalls,
  ...renderCalls,
};
