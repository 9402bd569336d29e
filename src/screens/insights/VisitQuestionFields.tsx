import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import {
  MAX_VISIT_QUESTION_COUNT,
  MAX_VISIT_QUESTION_LENGTH,
} from '../../domain/schemas/visitQuestions';

interface VisitQuestionFieldsProps {
  questions: readonly string[];
  onChange(questions: string[]): void;
}

export function VisitQuestionFields({
  questions,
  onChange,
}: VisitQuestionFieldsProps) {
  const { t } = useTranslation();

  function changeQuestion(changedIndex: number, text: string) {
    onChange(
      questions.map((question, index) =>
        index === changedIndex ? text : question,
      ),
    );
  }

  return (
    <>
      {questions.map((question, index) => (
        <TextField
          key={index}
          isCompact
          multiline
          label={t('insights.export.question', { number: index + 1 })}
          placeholder={t('insights.export.questionPlaceholder')}
          value={question}
          maxLength={MAX_VISIT_QUESTION_LENGTH}
          onChangeText={text => changeQuestion(index, text)}
        />
      ))}
      {questions.length < MAX_VISIT_QUESTION_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('insights.export.addQuestion')}
          onPress={() => onChange([...questions, ''])}
        />
      )}
    </>
  );
}
