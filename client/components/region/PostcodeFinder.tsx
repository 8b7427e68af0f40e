import type { Region } from '@binocle/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '../../api/failure.ts';
import { usePostcodeLookup } from '../../hooks/usePostcodeLookup.ts';
import { ClearButton, Field } from '../base/Field.tsx';
import { IconButton } from '../base/IconButton.tsx';
import { Pinned, ScrollBody } from '../base/Page.tsx';
import { Section } from '../base/Section.tsx';
import { Text } from '../base/Text.tsx';
import { RegionShortlist } from './RegionShortlist.tsx';

type Props = {
  /** On a small phone, two fields and a keyboard would leave no room for a search's results. */
  isHidden: boolean;
  onChoose: (region: Region) => void;
  /** The rest of the page. It gives way to the councils that a postcode could be in. */
  children: ReactNode;
};

export function PostcodeFinder({ isHidden, onChoose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [postcode, setPostcode] = useState('');
  const lookup = usePostcodeLookup();
  const councils = lookup.data ?? [];

  function change(text: string): void {
    setPostcode(text);
    lookup.reset();
  }

  function submit(): void {
    lookup.mutate(postcode, {
      onSuccess([council, ...others]) {
        if (council && others.length === 0) onChoose(council);
      },
    });
  }

  function explain(error: Error): string {
    const { kind, code } = toFailure(error);
    if (code === 'invalid_postcode') return t('postcode.invalid');
    if (code === 'postcode_unlisted') return t('postcode.unlisted');
    return t(`failure.${kind}.body`);
  }

  return (
    <>
      {!isHidden && (
        <Pinned>
          <Field
            label={t('postcode.label')}
            placeholder={t('postcode.placeholder')}
            icon="mail"
            value={postcode}
            error={lookup.error && explain(lookup.error)}
            onChangeText={change}
            onSubmitEditing={submit}
            autoCapitalize="characters"
            autoComplete="postal-code"
            autoCorrect={false}
            returnKeyType="search"
            trailing={
              <>
                {postcode !== '' && <ClearButton onPress={() => change('')} />}
                <IconButton
                  variant="filled"
                  icon="arrow-right"
                  label={t('postcode.submit')}
                  isBusy={lookup.isPending}
                  onPress={submit}
                />
              </>
            }
          />
        </Pinned>
      )}
      {councils.length > 1 ? (
        <ScrollBody>
          <Section>
            <Text colour="inkSoft">{t('postcode.several')}</Text>
            <RegionShortlist regions={councils} onChoose={onChoose} />
          </Section>
        </ScrollBody>
      ) : (
        children
      )}
    </>
  );
}
