/** `{dmy: 'Day first'}` → `[{value: 'dmy', label: 'Day first'}]` */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/**
 * Gathers what a file leaves to the organizer. `questions` are open and block the import. `choices`
 * have an `answer`, given or assumed, that can be changed. `lessons` are for the next such file.
 */
export function createInterview(answers) {
  let remembered = {};
  const questions = [];
  const choices = [];
  const lessons = {};

  /**
   * The answer to `{id, label, message, options}`, if there is one. `remember` says what of it the
   * next file recalls: its value, its label, or nothing.
   */
  function ask({ assumed, remember = 'value', ...question }) {
    const { id, options } = question;
    const among = (key, wanted) => options.find((option) => option[key] === wanted);
    const given =
      among('value', answers[id]) ?? (remember ? among(remember, remembered[id]) : undefined);
    if (given && remember) lessons[id] = given[remember];

    const answer = given?.value ?? assumed;
    if (answer === undefined) questions.push(question);
    else choices.push({ ...question, answer });
    return answer;
  }

  return {
    ask,
    questions,
    choices,
    lessons,
    recall: (earlier) => (remembered = earlier),
    answerTo: (id) => answers[id] ?? remembered[id],
  };
}
