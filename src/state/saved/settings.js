import { z } from 'zod';

import { useSaved, useSavedStore } from './useSaved';
import { findConsortium } from '../../data/findConsortium';
import { LIGHT_PALETTE } from '../../data/palettes';

export const THEME_MODES = ['system', 'light', 'dark', 'custom'];
export const LANGUAGE_CHOICES = ['phone', 'es', 'en'];

const hex = z.string().regex(/^#[0-9A-F]{6}$/);

const fields = {
  consortiumId: z.int().refine(findConsortium).nullable(),
  language: z.enum(LANGUAGE_CHOICES),
  theme: z.object({ mode: z.enum(THEME_MODES), primary: hex, background: hex, accent: hex }),
};

export const DEFAULT_THEME = { mode: 'system', ...LIGHT_PALETTE };

const DEFAULTS = { consortiumId: null, language: 'phone', theme: DEFAULT_THEME };

export const SETTINGS = {
  name: 'settings',
  schema: z.object(fields),
  salvage: (value) =>
    Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [
        name,
        field.catch(DEFAULTS[name]).parse(value?.[name]),
      ])
    ),
};

export const useSettings = () => useSaved(SETTINGS).value;

export const useConsortium = () => findConsortium(useSettings().consortiumId);

export const useChangeSettings = () => {
  const store = useSavedStore(SETTINGS);
  return (changes) => store.update((settings) => ({ ...settings, ...changes }));
};
