import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET } from '../../constants/theme.ts';
import { useDevice } from '../../device/DeviceProvider.tsx';
import { ControlIcon } from './Icons.tsx';
import { ErrorNotice } from './Notice.tsx';
import { Caption, Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

type Props = {
  label: string;
  url: string;
  /** A line above the label, which is part of what can be tapped. */
  caption?: string;
};

export function WebLink({ label, url, caption }: Props): ReactNode {
  return (
    <LinkArea url={url}>
      <Caption text={caption} />
      <Text variant="label" colour="action">
        {label}&nbsp;
        <ControlIcon name="external-link" size={14} colour="action" />
      </Text>
    </LinkArea>
  );
}

/** Whatever it holds opens a website. */
export function LinkArea({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const opening = useMutation({ mutationFn: () => links.openWebsite(url) });

  return (
    <>
      <Touchable role="link" onPress={() => opening.mutate()} style={styles.link}>
        {children}
      </Touchable>
      {opening.isError && <ErrorNotice text={t('common.linkFailed', { url })} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET, justifyContent: 'center', gap: 2 },
});
