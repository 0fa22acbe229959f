import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { IconDisc, type Glyph } from '../components/Icon';
import { Text } from '../components/Text';
import { useTheme } from './ThemeContext';

export interface Question {
  title: string;
  text: string;
  confirmLabel: string;
  icon?: Glyph;
  /** Shown in place of the icon. */
  imageUri?: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;
type OpenQuestion = Question & { answer: (confirmed: boolean) => void };

const PromptContext = createContext<Confirm>(() => Promise.resolve(false));

function Prompt(question: OpenQuestion): ReactElement {
  const { title, text, confirmLabel, icon, imageUri, danger, answer } = question;
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Dialog
      label={title}
      position="centre"
      onClose={() => answer(false)}
      style={tw`max-w-90 rounded-[28px]`}
    >
      <ScrollView contentContainerStyle={tw`items-center gap-2 px-6 pb-3 pt-7`}>
        {imageUri ? (
          <Image
            aria-hidden
            testID="prompt-picture"
            source={{ uri: imageUri }}
            resizeMode="contain"
            style={tw`h-48 self-stretch`}
          />
        ) : (
          <IconDisc glyph={icon ?? CircleAlert} size={76} tone={danger ? 'danger' : 'brand'} />
        )}
        <Text role="heading" variant="headline" style={tw`mt-2 text-center font-extrabold`}>
          {title}
        </Text>
        <Text color="muted" style={tw`mb-3 text-center`}>
          {text}
        </Text>
        <Button
          kind={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
          style={tw`self-stretch`}
        />
        <Button
          kind="plain"
          label={t('common.cancel')}
          onPress={() => answer(false)}
          style={tw`self-stretch`}
        />
      </ScrollView>
    </Dialog>
  );
}

export function PromptProvider({ children }: { children: ReactNode }): ReactElement {
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        const open: OpenQuestion = {
          ...question,
          answer: (confirmed) => {
            setQuestions((current) => current.filter((other) => other !== open));
            resolve(confirmed);
          },
        };
        setQuestions((current) => [...current, open]);
      }),
    [],
  );
  return (
    <PromptContext value={confirm}>
      {children}
      {questions[0] && <Prompt {...questions[0]} />}
    </PromptContext>
  );
}

/** `if (await confirm({ title, text, confirmLabel })) …` */
export const useConfirm = (): Confirm => useContext(PromptContext);
