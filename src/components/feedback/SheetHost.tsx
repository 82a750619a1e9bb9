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

export const OpenSheetContext = createContext<OpenSheet | null>(null);

interface ActiveSheet {
  id: number;
  element: ReactElement;
}

function createSheetOpener(
  setActiveSheet: (sheet: ActiveSheet | null) => void,
): OpenSheet {
  let latestId = 0;
  let dismissPrevious: (() => void) | undefined;
  let pendingInput: Promise<unknown> | null = null;

  function showSheet<Result>(
    render: RenderSheet<Result>,
  ): Promise<Result | null> {
    return new Promise((resolve) => {
      dismissPrevious?.();
      dismissPrevious = () => resolve(null);
      Keyboard.dismiss();
      const id = ++latestId;
      const element = render((result) => {
        if (id === latestId) setActiveSheet(null);
        resolve(result);
      });
      setActiveSheet({ id, element });
    });
  }

  return async (render, options) => {
    if (pendingInput && options?.holdsInput) return null;
    while (pendingInput) await pendingInput;
    const result = showSheet(render);
    if (options?.holdsInput)
      pendingInput = result.finally(() => (pendingInput = null));
    return result;
  };
}

/**
 * Sheets are views above the app and not native modals, because iOS cannot present the share
 * sheet or the camera while a modal is closing.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [activeSheet, setActiveSheet] = useState<ActiveSheet | null>(null);
  const [openSheet] = useState(() => createSheetOpener(setActiveSheet));
  return (
    <OpenSheetContext value={openSheet}>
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
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
