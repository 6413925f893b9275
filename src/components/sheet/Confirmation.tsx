import { t } from '@/i18n';
import { space } from '@/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { Box } from '../plain/elements';
import { Txt } from '../Txt';
import { sheet } from './sheet';
import { SheetPage } from './SheetPage';

interface Props {
  title: string;
  message: string;
  /** The go-ahead's label. */
  action: string;
  /** Runs once the sheet has started to close. */
  onConfirm: () => void;
  disabled?: boolean;
  children?: ReactNode;
}

/** A sheet page that asks before something is destroyed. */
export function Confirmation({ title, message, action, onConfirm, disabled, children }: Props) {
  const goAhead = () => {
    sheet.close();
    onConfirm();
  };
  return (
    <SheetPage
      title={title}
      headless
      footer={
        <>
          <Button testID="confirm" kind="danger" label={action} disabled={disabled} onPress={goAhead} />
          <Button kind="secondary" label={t('common.cancel')} onPress={sheet.back} />
        </>
      }
    >
      <Box style={styles.text}>
        <Txt variant="heading" role="heading">
          {title}
        </Txt>
        <Txt tone="inkSoft">{message}</Txt>
        {children}
      </Box>
    </SheetPage>
  );
}

const styles = StyleSheet.create({ text: { gap: space.sm, paddingTop: space.xs } });
