import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

type RenderSheet<Result> = (
  close: (result: Result | null) => void,
) => ReactElement;

/**
 * Shows a sheet and resolves with the value passed to `close`. A new sheet replaces the open one,
 * which resolves with null, unless that one `holdsInput`: then the new sheet waits for it.
 */
export type OpenSheet = <Result>(
  render: RenderSheet<Result>,
  options?: { holdsInput: boolean },
) => Promise<Result | null>;

export interface SheetController {
  openSheet: OpenSheet;
  /** Closes the open sheet with null, unless it holds input. */
  dismissSheet(): void;
}

export const SheetContext = createContext<SheetController | null>(null);

interface ActiveSheet {
  id: number;
  element: ReactElement;
}

function createSheetController(
  setActiveSheet: (sheet: ActiveSheet | null) => void,
): SheetController {
  let latestId = 0;
  let closeLatest: ((result: null) => void) | undefined;
  let pendingInput: Promise<unknown> | null = null;

  function showSheet<Result>(
    render: RenderSheet<Result>,
  ): Promise<Result | null> {
    return new Promise((resolve) => {
      closeLatest?.(null);
      Keyboard.dismiss();
      const id = ++latestId;
      const close = (result: Result | null): void => {
        if (id === latestId) setActiveSheet(null);
        resolve(result);
      };
      closeLatest = close;
      setActiveSheet({ id, element: render(close) });
    });
  }

  return {
    async openSheet(render, options) {
      if (pendingInput && options?.holdsInput) return null;
      while (pendingInput) await pendingInput;
      const result = showSheet(render);
      if (options?.holdsInput)
        pendingInput = result.finally(() => (pendingInput = null));
      return result;
    },
    dismissSheet() {
      if (!pendingInput) closeLatest?.(null);
    },
  };
}

/**
 * Sheets are views above the app and not native modals, because iOS cannot present the share
 * sheet or the camera while a modal is closing.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [activeSheet, setActiveSheet] = useState<ActiveSheet | null>(null);
  const [controller] = useState(() => createSheetController(setActiveSheet));
  return (
    <SheetContext value={controller}>
      <View
        style={styles.content}
        aria-hidden={activeSheet !== null}
        collapsable={false}
      >
        {children}
      </View>
      {activeSheet && (
        <View key={activeSheet.id} style={StyleSheet.absoluteFill}>
          {activeSheet.element}
        </View>
      )}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
