import { NavBar, Screen } from '@/components';
import { useTheme } from '@/theme';
import { useDeferredValue, useState } from 'react';
import { SearchBox } from '../components/SearchBox';
import { SearchResults } from '../components/SearchResults';

export function SearchScreen() {
  const color = useTheme().hue('blue');
  const [query, setQuery] = useState('');
  // The box is drawn first, when the screen opens and at each keystroke. The results follow it.
  const settled = useDeferredValue<string | null>(query, null);
  return (
    <Screen>
      <NavBar>
        <SearchBox query={query} onChange={setQuery} color={color} />
      </NavBar>
      {settled !== null && <SearchResults query={settled} color={color} />}
    </Screen>
  );
}
