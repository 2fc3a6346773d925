import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

const SUGGESTIONS = [
  { name: 'summary', icon: 'document-text-outline' },
  { name: 'themes', icon: 'bulb-outline' },
  { name: 'quotes', icon: 'chatbox-ellipses-outline' },
] as const;

interface SuggestedQuestionsProps {
  scope: 'book' | 'library';
  onSelect(question: string): void;
}

export function SuggestedQuestions({ scope, onSelect }: SuggestedQuestionsProps) {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('ask.suggestions')}>
      {SUGGESTIONS.map(({ name, icon }) => {
        const question = t(`ask.${scope}Suggestions.${name}`);
        return (
          <Row
            key={name}
            icon={icon}
            label={question}
            accessory={<Icon name="arrow-up" size={17} color="mutedText" />}
            onPress={() => onSelect(question)}
          />
        );
      })}
    </RowGroup>
  );
}
