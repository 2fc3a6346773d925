/** English word forms that suffix removal does not relate. A group is indexed as its first word. */
export const RELATED_WORD_GROUPS = `
  child children, foot feet, knife knives, life lives, man men, mouse mice, person people,
  self selves, thief thieves theft, tooth teeth, wife wives, wolf wolves, woman women,

  begin began begun, break broke broken, build built, burn burnt, buy bought, catch caught,
  choose chose chosen choice, cry cried, die died dying dead death, dream dreamt, drink drank drunk,
  drive drove driven, eat eaten, fall fell fallen, fight fought, flee fled,
  fly flies flew flown flight, forget forgot forgotten, forgive forgave forgiven, go goes went gone,
  grow grew grown growth, hide hid hidden, lie lied lying liar, lose lost loss, meet met, pay paid,
  run ran, sell sold, shoot shot, sing sang sung song, sleep slept asleep,
  speak spoke spoken speech, spend spent, spy spies, steal stole stolen, swim swam, teach taught,
  try tried, wake woke woken, weep wept, win won,

  angry anger, argue argument, believe belief, betray betrayal, brave bravery, cruel cruelty,
  decide decision, fail failure, grief grieve, guilt guilty, hate hatred, health healthy,
  honest honesty, hungry hunger, jealous jealousy, laugh laughter, loyal loyalty, marry marriage,
  poor poverty, proud pride, religion religious, scare scary, science scientific scientist,
  slave slavery, strong strength, succeed success, true truth, wealth wealthy, wise wisdom,

  gray grey, 2 two, 3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten, 11 eleven,
  12 twelve`
  .split(',')
  .map((group) => group.trim().split(/\s+/));
