import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { en } from '../../locales/en';
import { SPACE } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { Text } from '../text/Text';
import { Dialog } from './Dialog';
import { AskContext, type Ask, type Question } from './useAsk';

export function QuestionHost({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<ReactElement | null>(null);

  const ask = useCallback<Ask>(
    (question) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        setDialog(
          <QuestionDialog
            {...question}
            onAnswer={(value) => {
              setDialog(null);
              resolve(value);
            }}
          />,
        );
      }),
    [],
  );

  return (
    <AskContext value={ask}>
      {children}
      {dialog}
    </AskContext>
  );
}

interface DialogProps<Value> extends Question<Value> {
  onAnswer: (value: Value | null) => void;
}

function QuestionDialog<Value>({
  title,
  message,
  answers,
  closeLabel,
  onAnswer,
}: DialogProps<Value>): ReactElement {
  const usualCloseLabel = answers.length > 0 ? en.common.cancel : en.common.ok;
  return (
    <Dialog title={title} closeLabel={closeLabel ?? usualCloseLabel} onClose={() => onAnswer(null)}>
      <ScrollView contentContainerStyle={styles.body}>
        {message ? (
          <Text tone="softInk" centered style={styles.message}>
            {message}
          </Text>
        ) : null}
        {answers.map(({ label, value, destructive }) => (
          <Button
            key={label}
            look={destructive ? 'danger' : 'outlined'}
            label={label}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l, gap: SPACE.s },
  message: { marginBottom: SPACE.xs },
});
