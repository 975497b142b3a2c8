import { useServices } from '@/contexts/ServicesContext';
import { MAX_INPUT_LENGTH } from '@/oath/fieldRules';

interface PasteHandlers {
  onText(text: string): void;
  /** Receives a message for the user. The field keeps its text. */
  onRefusal(message: string): void;
}

/** Returns the action of a field's Paste button. */
export function usePasteText({ onText, onRefusal }: PasteHandlers): () => void {
  const { clipboard } = useServices();

  function handleClipboardText(text: string): void {
    if (text.length > MAX_INPUT_LENGTH)
      onRefusal('The copied text is too long. Copy only the link or secret.');
    else if (text.trim() === '') onRefusal('There is no text to paste');
    else onText(text.trim());
  }

  return () =>
    void clipboard
      .readText()
      .then(handleClipboardText, () => onRefusal('Could not read the clipboard'));
}
