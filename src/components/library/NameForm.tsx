import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/fields/TextField';
import { FOLDER_NAME_LIMIT, nameLength, TITLE_LIMIT } from '@/notebook/names';
import { useToastStore } from '@/store/toast';

const KINDS = {
  title: { label: 'library.title', limit: TITLE_LIMIT, required: false },
  folder: { label: 'library.folderName', limit: FOLDER_NAME_LIMIT, required: true },
} as const;

interface NameFormProps<Saved> {
  kind: keyof typeof KINDS;
  /** The name being replaced, if there is one. */
  current?: string;
  /** Says why a name cannot be used beside the others, if it cannot. */
  clashOf?: (name: string) => string | undefined;
  /** Resolves to something falsy when the library refuses the change. */
  save: (name: string) => Promise<Saved | false>;
  onSaved: (saved: Saved, name: string) => void;
  /** The field is `<testID>-title` and the button `<testID>-confirm`. */
  testID: string;
  /** Further fields, which a keyboard opened at once would cover. */
  children?: ReactNode;
}

export function NameForm<Saved>({
  kind,
  current,
  clashOf,
  save,
  onSaved,
  testID,
  children,
}: NameFormProps<Saved>) {
  const { t } = useTranslation();
  const { label, limit, required } = KINDS[kind];
  const [name, setName] = useState(current ?? '');
  const [tried, setTried] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  // A ref, since a second tap can arrive before the next render.
  const submitting = useRef(false);
  const length = nameLength(name);
  const missing = required && length === 0;

  function problem() {
    if (length > limit) return t('library.nameTooLong', { limit, length });
    return tried && missing ? t('library.nameMissing') : refusal;
  }

  async function submit() {
    setTried(true);
    if (missing || length > limit || submitting.current) return;
    const clash = clashOf?.(name);
    if (clash) return setRefusal(clash);
    submitting.current = true;
    const saved = await save(name);
    if (saved) return onSaved(saved, name);
    submitting.current = false;
    // The library gives its reason in a toast, which would soon be gone.
    setRefusal(useToastStore.getState().message ?? undefined);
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
        onChangeText={(typed) => {
          setName(typed);
          setRefusal(undefined);
        }}
        onSubmitEditing={() => void submit()}
      />
      {children}
      <Button
        look="primary"
        label={t(current === undefined ? 'library.create' : 'library.save')}
        testID={`${testID}-confirm`}
        onPress={() => void submit()}
      />
    </>
  );
}
