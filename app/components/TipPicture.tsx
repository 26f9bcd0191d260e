import {useEffect, useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {imageAddress} from '../services/backend';
import {Icon} from './Icon';
import {radius, space, themed} from './theme';

interface Props {
  url: string;
  size: number;
  /** A picture that failed is tried again when this turns true. */
  online?: boolean;
}

const MISSING_ICON_SIZE = 32;

/** A square picture. The text beside it says the same, so it is decoration. */
export function TipPicture({url, size, online = true}: Props): ReactElement {
  const styles = useStyles();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (online) {
      setFailed(false);
    }
  }, [online, url]);
  const shape = {
    width: size,
    height: size,
    borderRadius: Math.min(radius, size / space.sm),
  };
  return (
    <View aria-hidden style={[styles.frame, shape]}>
      {failed ? (
        <Icon name="image-off-outline" size={MISSING_ICON_SIZE} />
      ) : (
        <Image
          testID="tip-picture"
          source={{uri: imageAddress(url)}}
          // An editor's picture may hold words, so it is never cropped.
          resizeMode="contain"
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    frame: {
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.fill,
    },
  }),
);
