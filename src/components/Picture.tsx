import { useCallback, useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue
} from 'react-native';
import { themed, usePalette, useWords } from '@/contexts/DisplayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useLoaded } from '@/contexts/useLoaded';
import { radius } from '@/theme';
import type { Rect, Size } from '@/types/picture';
import { Icon } from './Icon';

/** A private file's path. Undefined while it is being made, and null when there is none. */
type Path = string | null | undefined;

function Filling({ path }: { path: Path }): ReactElement | null {
  const { files } = useServices();
  const { muted } = usePalette();
  const [broken, setBroken] = useState<string>();
  const { value: uri, problem } = useLoaded(
    useCallback(async () => path && files.uri(path), [files, path])
  );
  if (path === undefined) return <ActivityIndicator aria-hidden color={muted} />;
  if (path === null || problem || path === broken) return <Icon name="image-outline" size={24} />;
  return uri ? (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri }}
      fadeDuration={0}
      onError={() => setBroken(path)}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

export function Thumbnail({
  path,
  side = 60
}: {
  path: Path;
  side?: DimensionValue;
}): ReactElement {
  return (
    <View style={[useStyles().frame, { width: side, aspectRatio: 1 }]}>
      <Filling path={path} />
    </View>
  );
}

/** The maximum height of each variant, as a fraction of the window height. */
const MAX_HEIGHT_RATIOS = { small: 0.16, medium: 0.24, large: 0.36, fullScreen: 0.78 };
export type PictureVariant = keyof typeof MAX_HEIGHT_RATIOS;

interface Props {
  path: Path;
  size: Size;
  label?: string;
  variant?: PictureVariant;
  /** Outlined. In the pixels of `size`. */
  areas?: Rect[];
}

const toPercentage = (value: number, total: number): DimensionValue => `${(100 * value) / total}%`;

/** A whole picture in its own proportions. */
export function Picture({
  path,
  size,
  label,
  variant = 'medium',
  areas = []
}: Props): ReactElement {
  const styles = useStyles();
  const { common } = useWords();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIOS[variant];
  const aspectRatio = size.width / size.height;
  return (
    <View style={[styles.container, { maxWidth: maxHeight * aspectRatio }]}>
      <View
        accessible
        role="img"
        aria-label={label ?? common.photo}
        style={[styles.frame, { aspectRatio }]}
      >
        <Filling path={path} />
        {areas.map((area, index) => (
          <View
            key={index}
            testID="changed-area"
            style={[
              styles.area,
              {
                left: toPercentage(area.x, size.width),
                top: toPercentage(area.y, size.height),
                width: toPercentage(area.width, size.width),
                height: toPercentage(area.height, size.height)
              }
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed(palette => ({
  container: { width: '100%', alignSelf: 'center' },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.row,
    backgroundColor: palette.well
  },
  area: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 3,
    borderColor: palette.dangerFill,
    boxShadow: `0 0 0 1.5px ${palette.onFill}`
  }
}));
