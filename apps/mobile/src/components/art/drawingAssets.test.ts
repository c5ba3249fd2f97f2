import { getDrawingAsset } from './drawingAssets';
import curtainsiderTrailer from '../../../assets/art/curtainsider-trailer.svg';
import tipper from '../../../assets/art/tipper.svg';

it("returns the subcategory's own drawing", () => {
  expect(getDrawingAsset('trucks', 'tipper')).toBe(tipper);
});

it.each(['dolly', '', null, undefined])(
  "falls back to the category's drawing for subcategory %p",
  (subcategory) => {
    expect(getDrawingAsset('trailers', subcategory)).toBe(curtainsiderTrailer);
  },
);
