import { NavBar, Screen, useOpened } from '@/components';
import { useTheme } from '@/theme';
import { useDeferredValue, useState } from 'react';
import { SearchBox } from '../components/SearchBox';
import { SearchResults } from '../components/SearchResults';

export function SearchScreen() {
  const color = useTheme().hue('blue');
  const [query, setQuery] = useState('');
  // The box is drawn first, when the screen opens and at each keystroke. The results follow it.
  const settled = useDeferredValue(query);
  const opened = useOpened();
  return (
    <Screen>
      <NavBar>
        <SearchBox query={query} onChange={setQuery} color={color} />
      </NavBar>
      {(opened || settled !== '') && <SearchResults query={settled} color={color} />}
    </Screen>
  );
}
