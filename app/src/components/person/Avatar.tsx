import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {serverUrl} from '../../api/http';
import {makeStyles} from '../../theme';
import {Icon} from '../basics/Icon';
import {initialsOf} from './initials';
import {Text} from '../basics/Text';

interface AvatarProps {
  name: string;
  /** A path on the server. */
  photoUrl?: string | null;
  size?: number;
}

/** Decorative, since the name is always beside it. Initials show until a photo has loaded. */
export function Avatar({name, photoUrl, size = 40}: AvatarProps) {
  const styles = useStyles();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const initials = initialsOf(name);
  const fallback = initials ? (
    <Text
      allowFontScaling={false}
      weight={800}
      color="brand"
      style={{fontSize: size * 0.36, lineHeight: size * 0.6}}>
      {initials}
    </Text>
  ) : (
    <Icon name="account" size={size * 0.6} color="brand" />
  );
  return (
    <View aria-hidden style={[styles.disc, {width: size, height: size}]}>
      {loadedUrl !== photoUrl || !photoUrl ? fallback : null}
      {photoUrl ? (
        <Image
          source={{uri: serverUrl(photoUrl)}}
          onLoad={() => setLoadedUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.brandTint,
  },
}));
