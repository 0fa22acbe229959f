import { useState, type ReactElement } from 'react';
import { SearchField } from '../components/SearchField';
import { useDebounced } from './useDebounced';

/** A search field, and its text once typing pauses. */
export function useSearch(label: string): { search: string; field: ReactElement } {
  const [typed, setTyped] = useState('');
  return {
    search: useDebounced(typed.trim()),
    field: <SearchField label={label} value={typed} onChange={setTyped} />,
  };
}
