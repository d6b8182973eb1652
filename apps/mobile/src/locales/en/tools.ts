export const tools = {
  names: {
    Album: 'Landscape album',
    Cards: 'New Year card',
    Games: 'Games',
    Anniversaries: 'Anniversaries',
    LunarConverter: 'Solar–lunar converter',
    DateCalculator: 'Date calculator',
    AgeCalculator: 'Age calculator',
    UnitConverter: 'Unit converter',
  },
};
