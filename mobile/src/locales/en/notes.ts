export const notes = {
  erased: 'Text deleted',
  presets: {
    guestStillHere: 'Guest still here',
    belongingsLeft: 'Belongings left',
    outOfLinen: 'Out of linen',
    somethingBroken: 'Something is broken',
  },
  photo: {
    openHint: 'Opens the photo full screen',
    failed: "Couldn't load the photo",
  },
};
