import { common } from '../text/common';
import { useLanguage } from '../text/language';

/** `Form` marks itself so. */
export function hasUnsavedForm(): boolean {
  return document.querySelector('dialog [data-unsaved=true]') !== null;
}

/** Asks first if leaving would lose what was typed. */
export function mayLeave(): boolean {
  return !hasUnsavedForm() || confirm(common.discard[useLanguage.getState().language]);
}
