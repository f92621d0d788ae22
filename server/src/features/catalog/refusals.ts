import { Refusal } from '../../platform/refusal';

export function stockChanged(stock: number, option: string | null = null): Refusal {
  const text = {
    en: `The stock${option ? ` of ${option}` : ''} is now ${stock}, not what you saw. Check it and save again`,
    ko: `그사이 ${option ? `${option} ` : ''}재고가 ${stock}개로 바뀌었어요. 확인하고 다시 저장해 주세요`,
  };
  return new Refusal(409, 'stock_changed', text, {
    stock,
    option,
    field: option ? 'variants' : 'stock',
  });
}

export function optionsChanged(): Refusal {
  return new Refusal(409, 'options_changed', {
    en: 'The options were changed on another device. Open the product again to edit them',
    ko: '다른 기기에서 옵션이 바뀌었어요. 상품을 다시 열어 수정해 주세요',
  });
}

export function pricedByOption(): Refusal {
  return new Refusal(409, 'priced_by_option', {
    en: 'Each option of this product has its own price and stock. Change them option by option',
    ko: '옵션마다 가격과 재고가 따로 있는 상품이에요. 옵션별로 수정해 주세요',
  });
}

export function missingFigure(name: string, option: string | null): Refusal {
  const text = option
    ? { en: `Give ${name} for ${option}`, ko: `${option} 옵션에 ${name} 값이 필요해요` }
    : { en: `Give ${name}`, ko: `${name} 값이 필요해요` };
  return new Refusal(400, 'invalid_input', text, { field: option ? 'variants' : name });
}
