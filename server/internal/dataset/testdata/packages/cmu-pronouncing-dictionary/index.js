export const dictionary = {
  "book": "B UH1 K",
  "give": "G IH1 V",
  "the": "DH AH0",
  "up": "AH1 P # particle"
};
