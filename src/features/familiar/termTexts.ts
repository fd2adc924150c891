/** The interface text of the two item kinds that have no avatar. */
export const TEXTS_BY_TERM_KIND = {
  word: {
    title: 'Words',
    emptyMessage: 'A favourite toy, a snack, a word they’ve just learned.',
    fieldLabel: 'A word your child knows',
    placeholder: 'e.g. kite',
    drawingCondition: '',
  },
  place: {
    title: 'Places',
    emptyMessage: 'The park, the beach, Grandma’s garden.',
    fieldLabel: 'A place your child knows',
    placeholder: 'e.g. beach',
    drawingCondition: ', when it suits the story',
  },
};

export type TermKind = keyof typeof TEXTS_BY_TERM_KIND;
