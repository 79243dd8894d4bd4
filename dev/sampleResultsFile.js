/** The text that the stand-in `pickResultsFile` returns: 26 pupils, 15 questions. */
export const SAMPLE_RESULTS_FILE = `Nom;Q1;Q2;Q3;Q4;Q5;Q6;Q7;Q8;Q9;Q10;Q11;Q12;Q13;Q14;Q15
Élève 1;;A;D;C;D;C;A;A;A;A;A;B;B;A;
Élève 2;A;D;C;C;D;C;A;D;B;B;B;B;A;A;D
Élève 3;D;;D;A;D;A;C;A;C;D;B;C;D;B;B
Élève 4;A;C;B;B;D;C;D;C;D;D;B;A;B;;A
Élève 5;D;C;A;B;D;B;A;C;A;C;B;C;;A;B
Élève 6;A;D;B;C;B;C;B;B;C;A;B;D;D;C;B
Élève 7;D;A;D;B;C;A;A;;B;C;D;C;D;;D
Élève 8;B;C;C;A;A;A;A;C;D;C;D;B;C;A;B
Élève 9;B;A;C;A;D;A;B;B;C;D;C;B;A;A;B
Élève 10;D;C;B;C;A;C;;B;C;A;D;C;C;C;A
Élève 11;B;B;A;C;A;D;B;A;B;C;A;;A;A;A
Élève 12;B;A;D;B;A;C;;C;B;C;A;B;C;D;C
Élève 13;C;A;C;D;B;C;B;B;B;A;D;D;A;D;A
Élève 14;C;B;B;A;D;B;B;B;A;;D;B;A;A;A
Élève 15;B;D;B;A;A;C;;C;D;B;B;A;B;B;D
Élève 16;;A;D;B;A;A;D;;B;A;C;B;C;D;D
Élève 17;C;B;D;D;C;C;B;D;A;A;B;D;A;B;A
Élève 18;C;A;D;B;B;C;A;B;A;C;A;A;D;B;D
Élève 19;;;;;;;;;;;;;;;
Élève 20;D;B;C;C;;A;D;B;;C;C;A;B;C;
Élève 21;C;B;B;A;C;B;;C;D;A;C;D;;D;B
Élève 22;B;A;A;D;C;;D;B;C;C;C;C;B;B;D
Élève 23;B;B;;D;C;A;;C;D;;;B;C;A;D
Élève 24;A;C;B;C;B;;A;;A;A;C;B;D;D;B
Élève 25;B;B;D;A;B;A;D;D;B;B;A;A;A;D;A
Élève 26;A;A;;C;D;B;;A;D;C;B;B;A;C;C
`;
