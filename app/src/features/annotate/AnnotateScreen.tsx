import type { ToolName } from '@folio/contract/engine/annotate';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Pen from 'lucide-react-native/icons/pen';
import SignatureIcon from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../editing/EditorScreen';
import { HistoryButtons } from '../../editing/HistoryButtons';
import type { ScreenProps } from '../../shell/routes';
import type { Command } from '../../ui/command';
import { Toolbar } from '../../ui/Toolbar';
import { useBackButton } from '../../ui/use-back-button';
import { FieldBar } from './FieldBar';
import { INKS } from './kit';
import { MarkBar } from './MarkBar';
import { SignatureSheet } from './SignatureSheet';
import { ToolOptions, WRITING_TOOLS } from './ToolOptions';
import { useAnnotate } from './use-annotate';

export function AnnotateScreen({ route, navigation }: ScreenProps<'Annotate'>): ReactNode {
  const { t } = useTranslation();
  const annotate = useAnnotate(route.params);
  const { editor, focus, kit, changeKit, send } = annotate;
  const [isSigning, setIsSigning] = useState(false);
  const isTyping = focus?.kind === 'field' ? focus.field.takesText : focus?.text !== undefined;

  useBackButton(focus && (() => send('deselect', {})));
  // On iOS, a stroke to the right would be taken for the swipe that goes back.
  const allowsSwipe = kit.tool === 'select' && !focus;
  useEffect(() => navigation.setOptions({ gestureEnabled: allowsSwipe }), [navigation, allowsSwipe]);

  /** A tap on the tool in hand puts it down. */
  function taking(...tools: [ToolName, ...ToolName[]]): Pick<Command, 'isOn' | 'onPress'> {
    const isOn = tools.includes(kit.tool);
    return { isOn, onPress: () => changeKit({ tool: isOn ? 'select' : tools[0] }) };
  }

  function place(svgPath: string): void {
    setIsSigning(false);
    changeKit({ tool: 'select' });
    send('placeSignature', { svgPath, color: INKS.blue });
  }

  return (
    <EditorScreen
      editor={editor}
      headerActions={<HistoryButtons {...annotate} onStep={(step) => send(step, {})} />}
    >
      {focus?.kind === 'field' && <FieldBar {...focus} send={send} />}
      {focus?.kind === 'mark' && <MarkBar key={focus.id} {...focus} send={send} />}
      {!focus && <ToolOptions {...annotate} />}
      {!isTyping && (
        <Toolbar
          commands={[
            { icon: Pen, label: t('annotate.tools.pen'), ...taking('pen', 'eraser') },
            { icon: Highlighter, label: t('annotate.tools.highlight'), ...taking('highlight') },
            { icon: Type, label: t('annotate.tools.text'), ...taking(...WRITING_TOOLS) },
            { icon: SignatureIcon, label: t('annotate.sign'), onPress: () => setIsSigning(true) },
            { icon: EyeOff, label: t('annotate.tools.blackOut'), ...taking('blackOut') },
          ]}
        />
      )}
      {isSigning && <SignatureSheet onPick={place} onClose={() => setIsSigning(false)} />}
    </EditorScreen>
  );
}
