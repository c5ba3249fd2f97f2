import { toggleMake, toggleModel } from './filterEdits';

it('narrows a make to its chosen model and leaves other makes whole', () => {
  expect(toggleModel({ make: ['Kenworth', 'Volvo'] }, 'Kenworth:T909')).toEqual({
    make: ['Volvo'],
    make_model: ['Kenworth:T909'],
  });
});

it('returns to the whole make when its last model is deselected', () => {
  expect(toggleModel({ make_model: ['Kenworth:T909'] }, 'Kenworth:T909')).toEqual({
    make: ['Kenworth'],
  });
});

it("deselects a make's models with the make", () => {
  expect(toggleMake({ make_model: ['Kenworth:T909', 'Volvo:FH16'] }, 'Kenworth')).toEqual({
    make_model: ['Volvo:FH16'],
  });
});
