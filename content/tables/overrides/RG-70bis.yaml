# One work list, common to every disease, is spread over several grid rows.
tableId: RG-70bis
hash: 3f821a83c0812205595df6b92a3a201a4f7f5b028a0b2c0f0930921cbfeac83a
rows:
  - { works: C2:C4, rows: [2-4] }
