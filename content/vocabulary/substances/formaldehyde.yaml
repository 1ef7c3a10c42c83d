families: [plastics-resins, other-chemicals]
classes:
  - id: formaldehyde-polymers
    label: aldéhyde formique et ses polymères
    links:
      RG-43: l'aldéhyde formique et ses polymères
      RA-28: l'aldéhyde formique et ses polymères
      RA-28bis: l'aldéhyde formique et ses polymères
  - id: formaldehyde-releasers
    label: libérateurs d'aldéhyde formique
    links: { RG-43: aldéhyde formique, RA-28: aldéhyde formique }
entries:
  - name: formaldéhyde
    cas: { 50-00-0: labour_code }
    synonyms: [formol, aldéhyde formique, méthanal, formaline, HCHO, CH2O]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links:
      RG-43: aldéhyde formique
      RG-43bis: aldéhyde formique
      RA-28: aldéhyde formique
      RA-28bis: aldéhyde formique
  - name: paraformaldéhyde
    cas: { 30525-89-4: canada }
    synonyms: [paraforme]
    classes: [formaldehyde-polymers, skin-sensitisers, respiratory-sensitisers]
    links: { RG-43bis: aldéhyde formique }
  - name: 1,3,5-trioxane
    cas: { 110-88-3: clp }
    synonyms: [trioxyméthylène]
    classes: [formaldehyde-polymers]
  - name: polyoxyméthylène
    cas: { 9002-81-7: tsca }
    synonyms: [polyacétal]
    classes: [formaldehyde-polymers]
  - name: résine urée-formol
    cas: { 9011-05-6: tsca }
    synonyms: [urée-formaldéhyde, colle urée-formol, aminoplaste]
    classes: [formaldehyde-polymers, skin-sensitisers]
    links: { RG-43bis: résines urée formol }
  - name: résine mélamine-formol
    cas: { 9003-08-1: tsca }
    synonyms: [mélamine-formaldéhyde, résine mélamine]
    classes: [formaldehyde-polymers, skin-sensitisers]
    links: { RG-43bis: mélamine formol }
  - name: résine mélamine-urée-formol
    synonyms: [colle MUF]
    classes: [formaldehyde-polymers, skin-sensitisers]
    links: { RG-43bis: mélamine urée formol }
  - name: résine phénol-formol
    cas: { 9003-35-4: tsca }
    synonyms:
      [phénol-formaldéhyde, résine phénolique, résine formophénolique, phénoplaste, bakélite]
    classes: [formaldehyde-polymers, skin-sensitisers]
    links: { RG-43bis: phénol formol }
  - name: résine résorcine-formol
    cas: { 24969-11-7: tsca }
    synonyms: [colle résorcine]
    classes: [formaldehyde-polymers, skin-sensitisers]
  - name: libérateurs de formaldéhyde
    synonyms: [libérateurs de formol, formaldehyde releasers]
    classes: [formaldehyde-releasers, skin-sensitisers]
  - name: hexaméthylènetétramine
    cas: { 100-97-0: clp }
    synonyms: [méthénamine, hexamine, urotropine]
    classes: [formaldehyde-releasers, skin-sensitisers, aliphatic-amines, respiratory-sensitisers]
  - name: hexahydro-1,3,5-tris(hydroxyéthyl)triazine
    cas: { 4719-04-4: clp }
    synonyms: [HHT, Grotan BK]
    classes: [formaldehyde-releasers, skin-sensitisers]
  - name: N,N'-méthylènebismorpholine
    cas: { 5625-90-1: clp }
    classes: [formaldehyde-releasers, skin-sensitisers]
  - name: hydroxyméthylglycinate de sodium
    cas: { 70161-44-3: clp }
    synonyms: [sodium hydroxymethylglycinate]
    classes: [formaldehyde-releasers, skin-sensitisers]
  - name: DMDM hydantoïne
    cas: { 6440-58-0: tsca }
    synonyms: ['1,3-bis(hydroxyméthyl)-5,5-diméthyl-2,4-imidazolidinedione']
    classes: [formaldehyde-releasers, skin-sensitisers]
  - name: imidazolidinyl urée
    synonyms: [imidazolidinyl urea]
    classes: [formaldehyde-releasers, skin-sensitisers]
  - name: diazolidinyl urée
    synonyms: [diazolidinyl urea]
    classes: [formaldehyde-releasers, skin-sensitisers]
  - name: quaternium-15
    cas: { 51229-78-8: clp }
    classes: [formaldehyde-releasers, skin-sensitisers, quaternary-ammoniums]
  - name: bronopol
    cas: { 52-51-7: clp }
    synonyms: ['2-bromo-2-nitropropane-1,3-diol']
    classes: [formaldehyde-releasers, skin-sensitisers]
  - name: 3,3'-méthylènebis(5-méthyloxazolidine)
    cas: { 66204-44-2: tsca }
    synonyms: [MBO]
    classes: [formaldehyde-releasers, skin-sensitisers]
  - name: benzylhémiformal
    cas: { 14548-60-8: tsca }
    classes: [formaldehyde-releasers, skin-sensitisers]
