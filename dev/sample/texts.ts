const splitList = (text: string): string[] => text.split(',').map((item) => item.trim());

export const FIRST_NAMES = splitList(`
  Amelie, Amir, Anna Lena, Anton, Ben, Carla, Charlotte, Clara, David, Defne, Elias, Elif, Emil,
  Emilia, Emre, Felix, Finn, Frieda, Greta, Hannah, Henry, Ida, Jakob, Jan, Johanna, Jonas, Jörg,
  Julian, Kateryna, Layla, Lea, Leon, Lina, Linh, Luca, Łukasz, Marie, Mats, Maximilian, Mia,
  Milan, Nele, Noah, Oskar, Paul, Samira, Sofia, Theo, Yusuf, Zoe`);

export const LAST_NAMES = splitList(`
  Al-Hassan, Albrecht, Bauer, Becker, Brandt, Braun, Çelik, Demir, Engel, Fischer, Friedrich,
  Günther, Hahn, Hartmann, Hoffmann, Jäger, Kaiser, Keller, Klein, Koch, König, Kovalenko, Krüger,
  Lange, Lehmann, Meyer, Müller, Neumann, Nguyen, Nowak, Otto, Özdemir, Papadopoulos, Petrović,
  Richter, Rossi, Schäfer, Schmidt-Rottluff, Schneider, Schulz, Schwarz, Vogel, von Arx, Wagner,
  Weber, Weiß, Wolf, Yılmaz, Żak, Zander`);

export const TOPICS = {
  Maths: splitList(`
    Fractions and decimals, Percentages, Interest, Negative numbers, Terms and variables,
    Linear equations, Angles in triangles, Congruence, Area and perimeter, Proportional relations,
    Linear functions, Probability, Reading statistics, Prisms and volume`),
  Physics: splitList(`
    Measuring and units, Speed, Forces, Levers and pulleys, Pressure, Energy, Heat transfer,
    Simple circuits, Current and voltage, Resistance, Magnetism, Reflection, Lenses, Sound`),
  Computing: splitList(`
    Binary numbers, Text and images as data, Algorithms, Variables, Conditions, Loops, Functions,
    Lists, Sorting, Networks, Encryption, Data protection, Databases, Project work`),
};

export const LESSON_PHASES = splitList(
  'introduction, worked examples, practice, group work, applications, review',
);

export const LESSON_CONTENT =
  '<ol><li><p>Check the homework</p></li><li><p>Work through two examples at the board</p></li>' +
  '<li><p>Practise in pairs</p></li><li><p>Collect the results</p></li></ol>';

export const LESSON_NOTES = [
  'The second example took longer than planned.',
  'Good discussion. Start with the open question next time.',
  'Fire drill after twenty minutes.',
];

export const STUDENT_NOTES = [
  'Explained the solution to the class very clearly.',
  'Homework missing for the second time.',
  'Much more confident since changing seats.',
  'Phoned the parents about extra practice.',
  'Helps others during group work.',
  'Needs more time for word problems.',
];

export const ABSENCE_REASONS = ['Ill', 'Ill', 'Doctor’s appointment', 'Family event'];
