import {
  SLIDE,
  SLIDE_THEMES,
  THEME_NAMES,
  type Ornament,
  type SlideTheme,
  type ThemeName,
} from '@folio/contract/slides/themes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Polygon, Rect } from 'react-native-svg';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';

export function ThemePicker({
  theme,
  onChange,
}: {
  theme: ThemeName;
  onChange: (theme: ThemeName) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('slides.design')} style={styles.themes}>
      <Text variant="detail" color="mutedText" style={styles.heading}>
        {t('slides.design')}
      </Text>
      {THEME_NAMES.map((name) => (
        <Tappable
          key={name}
          role="radio"
          aria-checked={name === theme}
          onPress={() => onChange(name)}
          style={styles.theme}
        >
          <View style={[styles.picture, { borderColor: name === theme ? colors.accent : colors.line }]}>
            <CoverPicture theme={SLIDE_THEMES[name]} />
          </View>
          <Text variant="caption" color={name === theme ? 'accent' : 'mutedText'}>
            {t(`slides.themes.${name}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

/** A theme's title slide, with two bars for its text. */
function CoverPicture({ theme: { cover, colors, isCentred } }: { theme: SlideTheme }): ReactNode {
  const [left, , room] = cover.text;
  const bar = (y: number, width: number, height: number): Ornament => [
    'rect',
    'tx2',
    [isCentred ? left + (room - width) / 2 : left, y, width, height],
  ];
  const shapes: Ornament[] = [
    ['rect', 'bg2', [0, 0, SLIDE.width, SLIDE.height]],
    ...cover.ornaments,
    bar(220, 480, 46),
    bar(300, 300, 18),
  ];
  return (
    <Svg viewBox={`0 0 ${SLIDE.width} ${SLIDE.height}`} width="100%" height="100%" preserveAspectRatio="none">
      {shapes.map(([shape, color, [x, y, width, height]], index) => {
        const fill = `#${colors[color]}`;
        const [right, bottom] = [x + width, y + height];
        if (shape === 'wedge')
          return (
            <Polygon key={index} fill={fill} points={`${right},${y} ${right},${bottom} ${x},${bottom}`} />
          );
        if (shape === 'rect')
          return <Rect key={index} fill={fill} x={x} y={y} width={width} height={height} />;
        return (
          <Ellipse
            key={index}
            fill={fill}
            cx={x + width / 2}
            cy={y + height / 2}
            rx={width / 2}
            ry={height / 2}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  themes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.s },
  heading: { width: '100%' },
  theme: { width: '32%', gap: 2, alignItems: 'center' },
  picture: { width: '100%', aspectRatio: 1.68, padding: 2, borderWidth: 2, borderRadius: 6 },
});
