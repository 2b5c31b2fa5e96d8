import Presentation from 'lucide-react-native/icons/presentation';
import type { Action, Feature } from '../../shell/feature';
import { OutlineScreen } from './OutlineScreen';
import { SlidesScreen } from './SlidesScreen';

const start: Action<object> = {
  icon: Presentation,
  color: 'pptx',
  label: (t) => t('slides.title'),
  detail: (t) => t('slides.detail'),
  run: ({ navigation }) => navigation.navigate('Slides'),
};

export const slides: Feature = {
  screens: { Slides: SlidesScreen, SlidesOutline: OutlineScreen },
  libraryActions: [{ ...start, group: 'create' }],
  documentActions: [{ ...start, group: 'ai', appliesTo: () => true }],
};
