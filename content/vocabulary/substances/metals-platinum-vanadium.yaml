families: [metals, allergens]
classes:
  - id: alkali-chloroplatinates
    label: chloroplatinates alcalins
    links:
      RG-65: Chloroplatinates alcalins
      RG-66: chloroplatinates
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
entries:
  - name: acide chloroplatinique
    cas: { 16941-12-1: clp }
    synonyms: [acide hexachloroplatinique, chloroplatinic acid]
    links:
      RG-65: Acide chloroplatinique
      RG-66: chloroplatinates
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - name: pentoxyde de vanadium
    cas: { 1314-62-1: clp }
    synonyms: [pentaoxyde de divanadium, anhydride vanadique, V2O5, vanadium pentoxide]
    links:
      RG-66: pentoxyde de vanadium
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - name: chloroplatinates
    synonyms: [chloroplatinates alcalins, sels de platine, platinum salts]
    classes: [alkali-chloroplatinates]
  - name: hexachloroplatinate de potassium
    cas: { 16921-30-5: clp }
    synonyms: [potassium hexachloroplatinate]
    classes: [alkali-chloroplatinates]
  - name: hexachloroplatinate de sodium
    cas: { 16923-58-3: clp }
    synonyms: [sodium hexachloroplatinate]
    classes: [alkali-chloroplatinates]
  - name: hexachloroplatinate d'ammonium
    cas: { 16919-58-7: clp }
    synonyms: [ammonium hexachloroplatinate]
    classes: [alkali-chloroplatinates]
  - name: tétrachloroplatinate de potassium
    cas: { 10025-99-7: clp }
    synonyms: [chloroplatinite de potassium, potassium tetrachloroplatinate]
    classes: [alkali-chloroplatinates]
  - name: tétrachloroplatinate de sodium
    cas: { 10026-00-3: clp }
    synonyms: [sodium tetrachloroplatinate]
    classes: [alkali-chloroplatinates]
  - name: tétrachloroplatinate d'ammonium
    cas: { 13820-41-2: clp }
    synonyms: [ammonium tetrachloroplatinate]
    classes: [alkali-chloroplatinates]
