import { api, type Page, type Preset, type Recipe } from '@bogosa/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/services/api';

/** Both lists are kept on the device, so that editing works offline. */
export function usePresets(): UseQueryResult<Page<Preset>> {
  return useApiQuery(api.listPresets, {}, { persist: true });
}

export function useRecipes(): UseQueryResult<Page<Recipe>> {
  return useApiQuery(api.listRecipes, {}, { persist: true });
}
