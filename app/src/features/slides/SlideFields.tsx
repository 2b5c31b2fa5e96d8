import { MAX_LABEL_CHARS, type OutlineSlide } from '@folio/contract/relay/ai-results';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { TOUCH_TARGET } from '../../ui/theme';

interface SlideFieldsProps {
  number: number;
  slide: OutlineSlide;
  onChange: (slide: OutlineSlide) => void;
}

/** A field for each text that the slide's layout shows. */
export function SlideFields({ number, slide, onChange }: SlideFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { layout, columns } = slide;
  const hasSubtitle = layout !== 'bullets' && layout !== 'twoColumn';
  const hasBullets = layout === 'bullets' || layout === 'closing';
  return (
    <Card>
      <LabelField
        label={t('slides.slideTitle', { number })}
        value={slide.title}

        onChangeText={(title) => onChange({ ...slide, title })}
        style={styles.title}
      />
      {hasSubtitle && (
        <LabelField
          label={t('slides.subtitle')}
          value={slide.subtitle}

          onChangeText={(subtitle) => onChange({ ...slide, subtitle })}
        />
      )}
      {hasBullets && (
        <BulletsField bullets={slide.bullets} onChange={(bullets) => onChange({ ...slide, bullets })} />
      )}
      {columns.map((column, index) => {
        const changeColumn = (changes: Partial<typeof column>): void =>
          onChange({
            ...slide,
            columns: columns.map((each) => (each === column ? { ...column, ...changes } : each)),
          });
        return (
          <Fragment key={index}>
            <LabelField
              label={t('slides.columnHeading', { number: index + 1 })}
              value={column.heading}

              onChangeText={(heading) => changeColumn({ heading })}
            />
            <BulletsField bullets={column.bullets} onChange={(bullets) => changeColumn({ bullets })} />
          </Fragment>
        );
      })}
    </Card>
  );
}

/** One line of a slide, which wraps so that all of it can be checked. */
function LabelField({ style, onChangeText, ...field }: TextFieldProps): ReactNode {
  return (
    <TextField
      {...field}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      maxLength={MAX_LABEL_CHARS}
      onChangeText={(text) => onChangeText?.(text.replace(/\n/g, ' '))}
      style={[styles.label, style]}
    />
  );
}

function BulletsField({
  bullets,
  onChange,
}: {
  bullets: string[];
  onChange: (bullets: string[]) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t('slides.bullets')}
      value={bullets.join('\n')}
      onChangeText={(text) => onChange(text.split('\n').map((line) => line.slice(0, MAX_LABEL_CHARS)))}
    />
  );
}

const styles = StyleSheet.create({
  label: { minHeight: TOUCH_TARGET },
  title: { fontWeight: '600' },
});
