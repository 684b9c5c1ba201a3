import { createContext, use, useEffect } from 'react';

/** Inside a `Sheet`, the setter of its unsaved-changes flag. Null outside a sheet. */
export const SheetContext = createContext<((isDirty: boolean) => void) | null>(null);

export function useIsInSheet(): boolean {
  return use(SheetContext) !== null;
}

/** Makes the enclosing `Sheet` ask for confirmation before the user closes it while `isDirty`. */
export function useSheetDiscardGuard(isDirty: boolean): void {
  const setIsDirty = use(SheetContext);
  useEffect(() => {
    setIsDirty?.(isDirty);
    return () => setIsDirty?.(false);
  }, [isDirty, setIsDirty]);
}
