import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { FOLDER_NAME_LIMIT, nameLength, TITLE_LIMIT } from '@/notebook/names';

const KINDS = {
  title: { label: 'library.title', limit: TITLE_LIMIT, required: false },
  folder: { label: 'library.folderName', limit: FOLDER_NAME_LIMIT, required: true },
} as const;

interface NameFormProps {
  kind: keyof typeof KINDS;
  /** The name being replaced, if there is one. */
  current?: string;
  onSubmit: (name: string) => Promise<void>;
  /** The field is `<testID>-title` and the button `<testID>-confirm`. */
  testID: string;
  /** Further fields, which a keyboard opened at once would cover. */
  children?: ReactNode;
}

export function NameForm({ kind, current, onSubmit, testID, children }: NameFormProps) {
  const { t } = useTranslation();
  const { label, limit, required } = KINDS[kind];
  const [name, setName] = useState(current ?? '');
  const [tried, setTried] = useState(false);
  // A ref, since a second tap can arrive before the next render.
  const submitting = useRef(false);
  const length = nameLength(name);
  const missing = required && length === 0;

  function problem() {
    if (length > limit) return t('library.nameTooLong', { limit, length });
    return tried && missing ? t('library.nameMissing') : undefined;
  }

  function submit() {
    setTried(true);
    if (missing || length > limit || submitting.current) return;
    submitting.current = true;
    void onSubmit(name).finally(() => (submitting.current = false));
  }

  return (
    <>
      <TextField
        label={t(label)}
        testID={`${testID}-title`}
        placeholder={required ? undefined : t('library.untitled')}
        value={name}
        problem={problem()}
        autoFocus={!children}
        autoComplete="off"
        selectTextOnFocus={current !== undefined}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      {children}
      <Button
        look="primary"
        label={t(current === undefined ? 'library.create' : 'library.save')}
        testID={`${testID}-confirm`}
        onPress={submit}
      />
    </>
  );
}
