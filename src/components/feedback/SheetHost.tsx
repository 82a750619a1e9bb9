import {
  createContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/**
 * Shows a sheet and resolves with the value passed to `close`. A sheet that another one replaces
 * resolves with null.
 */
export type OpenSheet = <Result>(
  render: (close: (result: Result | null) => void) => ReactElement,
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
  return (render) =>
    new Promise((resolve) => {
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
