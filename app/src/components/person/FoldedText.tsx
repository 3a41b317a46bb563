import {useState} from 'react';
import {t} from '../../i18n';
import {Stack} from '../basics/layout';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {fold} from './fold';

/** What a student wrote. A long text starts folded, so that it can't bury the page. */
export function FoldedText({children: text}: {children: string}) {
  const [open, setOpen] = useState(false);
  const opening = fold(text);
  if (opening === text) return <Text>{text}</Text>;
  return (
    <Stack gap="none">
      <Text>{open ? text : opening}</Text>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Text variant="metaStrong" color="link" align="left">
          {t(open ? 'profile.person.showLess' : 'profile.person.showAll')}
        </Text>
      </Touchable>
    </Stack>
  );
}
