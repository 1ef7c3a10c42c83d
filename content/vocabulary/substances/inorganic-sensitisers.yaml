families: [other-chemicals, allergens]
classes:
  - id: alkali-persulfates
    label: persulfates alcalins
    links:
      RG-65: persulfates alcalins
      RG-66: persulfates alcalins
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: sulfites
    label: sulfites et bisulfites
    links:
      RG-66: Travaux exposant aux sulfites, aux bisulfites
      RA-45: Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: alkali-hypochlorites
    label: hypochlorites alcalins
    links:
      RG-65: Hypochlorites alcalins
      RA-44: Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
entries:
  - name: persulfates
    synonyms: [persulfates alcalins, peroxodisulfates, poudre décolorante, décolorant capillaire]
    classes: [alkali-persulfates]
  - name: persulfate d'ammonium
    cas: { 7727-54-0: clp }
    synonyms: [peroxodisulfate de diammonium, ammonium persulfate]
    classes: [alkali-persulfates]
  - name: persulfate de potassium
    cas: { 7727-21-1: clp }
    synonyms: [peroxodisulfate de dipotassium, potassium persulfate]
    classes: [alkali-persulfates]
  - name: persulfate de sodium
    cas: { 7775-27-1: tsca }
    synonyms: [peroxodisulfate de disodium, sodium persulfate]
    classes: [alkali-persulfates]
  - name: sulfites
    synonyms: [bisulfites, métabisulfites, disulfites, sulphites]
    classes: [sulfites]
  - name: sulfite de sodium
    cas: { 7757-83-7: tsca }
    synonyms: [E221, sodium sulfite]
    classes: [sulfites]
  - name: sulfite de potassium
    cas: { 10117-38-1: tsca }
    synonyms: [potassium sulfite]
    classes: [sulfites]
  - name: sulfite d'ammonium
    cas: { 10196-04-0: tsca }
    synonyms: [ammonium sulfite]
    classes: [sulfites]
  - name: bisulfite de sodium
    cas: { 7631-90-5: clp }
    synonyms: [hydrogénosulfite de sodium, E222, sodium bisulfite]
    classes: [sulfites]
  - name: bisulfite de potassium
    cas: { 7773-03-7: tsca }
    synonyms: [hydrogénosulfite de potassium, E228, potassium bisulfite]
    classes: [sulfites]
  - name: bisulfite d'ammonium
    cas: { 10192-30-0: canada }
    synonyms: [hydrogénosulfite d'ammonium, ammonium bisulfite]
    classes: [sulfites]
  - name: métabisulfite de sodium
    cas: { 7681-57-4: clp }
    synonyms: [disulfite de disodium, pyrosulfite de sodium, E223, sodium metabisulfite]
    classes: [sulfites]
  - name: métabisulfite de potassium
    cas: { 16731-55-8: tsca }
    synonyms: [disulfite de dipotassium, pyrosulfite de potassium, E224, potassium metabisulfite]
    classes: [sulfites]
  - name: hypochlorites alcalins
    synonyms: [hypochlorites]
    classes: [alkali-hypochlorites, biocidal-products]
  - name: hypochlorite de sodium
    cas: { 7681-52-9: sandre }
    synonyms: [eau de Javel, Javel, extrait de Javel, NaClO, sodium hypochlorite, bleach]
    classes: [alkali-hypochlorites, biocidal-products]
  - name: hypochlorite de potassium
    cas: { 7778-66-7: tsca }
    synonyms: [potassium hypochlorite]
    classes: [alkali-hypochlorites, biocidal-products]
  - name: hypochlorite de lithium
    cas: { 13840-33-0: tsca }
    synonyms: [lithium hypochlorite]
    classes: [alkali-hypochlorites, biocidal-products]
