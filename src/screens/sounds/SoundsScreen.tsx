import { useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { DEFAULT_FOOTER_HEIGHT, SoundsFooter } from './SoundsFooter';
import { SoundsList } from './SoundsList';

export function SoundsScreen() {
  // The inset never shrinks, because that would move a list that is scrolled to its end.
  const [bottomInset, setBottomInset] = useState(DEFAULT_FOOTER_HEIGHT);
  return (
    <Screen isScrollable={false}>
      <SoundsList bottomInset={bottomInset} />
      <SoundsFooter
        onResize={height => setBottomInset(Math.max(bottomInset, height))}
      />
    </Screen>
  );
}
