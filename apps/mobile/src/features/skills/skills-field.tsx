import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/button';
import { Field, type FieldProps } from '@/components/field';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { TextField } from '@/components/text-field';
import { spacing } from '@/theme';
import { mergeSkills } from './merge-skills';
import { useCanonicalizeSkills, useSuggestions } from './queries';
import { SuggestionRow } from './suggestion-row';

// A separator inside parentheses belongs to its skill: "Cloud (AWS, Azure)".
const SEPARATOR_PATTERN = /[,;](?![^()]*\))|[\r\n•]/;
const OPEN_PARENTHESIS_PATTERN = /\([^)]*$/;

export interface SkillsFieldHandle {
  /** Adds the text that is still in the input. Call it before submitting, so that nothing typed is lost. */
  addTypedSkills: () => void;
}

interface SkillsFieldProps extends FieldProps {
  value: string[];
  onChange: (skills: string[]) => void;
  maxCount: number;
  ref?: Ref<SkillsFieldHandle>;
  /** Lets a form focus the input, which brings its error into view. */
  inputRef?: Ref<TextInput>;
}

/** Removable skill tags above an input that suggests canonical names and splits pasted lists. */
export function SkillsField({
  value,
  onChange,
  maxCount,
  error,
  ref,
  inputRef,
  ...fieldProps
}: SkillsFieldProps): ReactElement {
  const [text, setText] = useState('');
  const suggestions = useSuggestions('skills', text).filter((name) => !value.includes(name));
  const canonicalization = useCanonicalizeSkills(({ items }, submittedSkills) => {
    const isUnchanged = value.join() === submittedSkills.join();
    if (isUnchanged) onChange(items);
  });
  const excessCount = value.length - maxCount;

  function addSkills(list: string): void {
    const names = list.split(SEPARATOR_PATTERN).flatMap((name) => name.trim() || []);
    setText('');
    if (names.length === 0) return;
    const skills = mergeSkills(value, names);
    onChange(skills);
    canonicalization.mutate(skills);
  }

  function handleChangeText(newText: string): void {
    if (SEPARATOR_PATTERN.test(newText) && !OPEN_PARENTHESIS_PATTERN.test(newText)) addSkills(newText);
    else setText(newText);
  }

  useImperativeHandle(ref, () => ({ addTypedSkills: () => addSkills(text) }));

  return (
    <Field {...fieldProps} error={excessCount > 0 ? `You can list ${maxCount} skills. Remove ${excessCount}.` : error}>
      {value.length > 0 && (
        <Row wrap style={{ marginBottom: spacing.xs }}>
          {value.map((skill) => (
            <Tag
              key={skill}
              label={skill}
              size="large"
              trailingIcon="close"
              accessibilityLabel={`Remove ${skill}`}
              onPress={() => onChange(value.filter((name) => name !== skill))}
            />
          ))}
        </Row>
      )}
      <TextField
        ref={inputRef}
        label="Add a skill"
        hidesLabel
        icon="search-outline"
        placeholder={value.length > 0 ? 'Add another skill' : 'Type a skill, or paste a list'}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => addSkills(text)}
        submitBehavior="submit"
        returnKeyType="done"
        autoComplete="off"
        autoCorrect={false}
        trailing={text.trim() ? <Button variant="link" label="Add" onPress={() => addSkills(text)} /> : null}
      />
      <SuggestionRow names={suggestions} onSelect={addSkills} />
    </Field>
  );
}
