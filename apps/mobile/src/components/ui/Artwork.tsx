import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { radii, sizes } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { Icon } from './Icon';

const MIN_LARGE_SIZE = 120;

interface ArtworkProps {
  uri: string | undefined;
  size: number;
}

/** A square cover. It shows a note if `uri` is absent or fails to load. */
export function Artwork({ uri, size }: ArtworkProps) {
  const styles = useStyles();
  // Holds the URI instead of a flag, because a list recycles this component for other covers.
  const [failedUri, setFailedUri] = useState<string>();
  const borderRadius = size >= MIN_LARGE_SIZE ? radii.artwork : radii.field;

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius }]}>
      {uri !== undefined && uri !== failedUri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={{ width: size, height: size }}
        />
      ) : (
        <Icon icon={Music} color="textSecondary" size={Math.max(sizes.icon, size / 3)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.containerHigh,
  },
}));
