import { create } from 'zustand';

export interface ChooserOption<Value> {
  label: string;
  value: Value;
  description?: string;
  /** An option with an image is drawn as a tile instead of a row. */
  imageUrl?: string;
}

interface ChooserRequest {
  title: string;
  options: ChooserOption<unknown>[];
  /** `null` cancels. */
  select: (optionIndex: number | null) => void;
}

export const useChooserStore = create<{ request: ChooserRequest | null }>(() => ({
  request: null,
}));

/** Shows `options` in `DevChooserHost`, in place of a system dialog. Resolves to `null` on cancel. */
export function showChooser<Value>(
  title: string,
  options: ChooserOption<Value>[],
): Promise<Value | null> {
  useChooserStore.getState().request?.select(null);

  return new Promise((resolve) => {
    function select(optionIndex: number | null): void {
      useChooserStore.setState({ request: null });
      resolve(optionIndex === null ? null : (options[optionIndex]?.value ?? null));
    }
    useChooserStore.setState({ request: { title, options, select } });
  });
}
