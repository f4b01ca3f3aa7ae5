import { localeOf } from '../../language/locales.js';
import { translate, translateRefusal } from '../../language/translate.js';

// Any other option is named by the file or by the organizer: a header, a ticket type, a seller.
const isOurs = ({ value, label }) => value !== label && /^[a-zA-Z]*$/.test(value);

/** A `preSerialization` hook that puts a draft's questions and problems in the reader's language. */
export async function translateDraft(request, _reply, draft) {
  if (!draft?.questions) return draft;
  const locale = localeOf(request);
  const inLanguage = ({ label, message, options, ...question }) => ({
    ...question,
    label: translate(locale, label),
    message: translate(locale, message),
    options: options.map((one) =>
      isOurs(one) ? { ...one, label: translate(locale, one.label) } : one,
    ),
  });
  return {
    ...draft,
    questions: draft.questions.map(inLanguage),
    choices: draft.choices.map(inLanguage),
    problems: draft.problems.map((problem) => translateRefusal(locale, problem)),
  };
}
