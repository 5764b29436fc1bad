import { createContext } from 'react';

/** True inside a sheet, where text inputs must report their focus to the sheet library. */
export const IsInSheetContext = createContext(false);
