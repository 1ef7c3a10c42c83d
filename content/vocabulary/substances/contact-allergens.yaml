families: [allergens]
classes:
  - id: skin-sensitisers
    label: sensibilisants cutanés
    links:
      RA-44: "Manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits"
  - id: hydroquinones
    label: hydroquinone et ses dérivés
    links: { RG-65: Hydroquinone et ses dérivés }
  - id: mercaptopropionates
    label: acide mercaptopropionique et ses dérivés
    links: { RG-65: Acide mercapto-propionique et ses dérivés }
entries:
  - name: hydroquinone
    cas: { 123-31-9: clp }
    synonyms: ['1,4-dihydroxybenzène', quinol]
    classes: [hydroquinones, skin-sensitisers, respiratory-sensitisers]
    links: { RG-66: hydroquinone }
  - name: méquinol
    cas: { 150-76-5: clp }
    synonyms: [4-méthoxyphénol, éther monométhylique de l'hydroquinone, MEHQ]
    classes: [hydroquinones, skin-sensitisers]
  - name: monobenzone
    cas: { 103-16-2: clp }
    synonyms: [éther monobenzylique de l'hydroquinone]
    classes: [hydroquinones, skin-sensitisers]
  - name: tert-butylhydroquinone
    cas: { 1948-33-0: pubchem }
    synonyms: [TBHQ, '2-(1,1-diméthyléthyl)-1,4-benzènediol']
    classes: [hydroquinones, skin-sensitisers]
  - name: 2,3,5-triméthylhydroquinone
    cas: { 700-13-0: clp }
    classes: [hydroquinones, skin-sensitisers]
  - name: acide 3-mercaptopropionique
    cas: { 107-96-0: pubchem }
    synonyms: [acide mercaptopropionique, 3-mercaptopropionic acid]
    classes: [mercaptopropionates, skin-sensitisers]
  - name: acide thiolactique
    cas: { 79-42-5: tsca }
    synonyms: [acide 2-mercaptopropionique, 2-mercaptopropanoic acid]
    classes: [mercaptopropionates, skin-sensitisers]
  - name: 3-mercaptopropionate de méthyle
    cas: { 2935-90-2: tsca }
    classes: [mercaptopropionates, skin-sensitisers]
  - name: tétrakis(3-mercaptopropionate) de pentaérythritol
    synonyms: [PETMP]
    classes: [mercaptopropionates, skin-sensitisers]
  - name: acrylamide
    cas: { 79-06-1: labour_code }
    synonyms: [prop-2-énamide]
    classes: [skin-sensitisers]
  - name: acrylonitrile
    cas: { 107-13-1: labour_code }
    classes: [skin-sensitisers]
  - name: glyoxal
    cas: { 107-22-2: clp }
    synonyms: [éthanedial]
    classes: [skin-sensitisers]
  - name: peroxyde de benzoyle
    cas: { 94-36-0: clp }
    synonyms: [peroxyde de dibenzoyle, benzoyl peroxide]
    classes: [skin-sensitisers]
  - name: butanone-oxime
    cas: { 96-29-7: clp }
    synonyms: [méthyléthylcétoxime, MEKO, 2-butanone oxime]
    classes: [skin-sensitisers]
  - name: chloroacétamide
    cas: { 79-07-2: clp }
    classes: [skin-sensitisers]
  - name: chloroxylénol
    cas: { 88-04-0: clp }
    synonyms: [PCMX]
    classes: [skin-sensitisers]
  - name: acide maléique
    cas: { 110-16-7: clp }
    synonyms: [maleic acid]
    classes: [skin-sensitisers]
  - name: gallate de propyle
    cas: { 121-79-9: clp }
    synonyms: [propyl gallate]
    classes: [skin-sensitisers]
  - name: cocamidopropylbétaïne
    synonyms: [CAPB]
    classes: [skin-sensitisers]
  - name: lanoline
    cas: { 8006-54-0: tsca }
    synonyms: [lanolin]
    classes: [skin-sensitisers]
  - name: substances parfumantes
    synonyms: [fragrances]
    classes: [skin-sensitisers]
  - name: linalol
    cas: { 78-70-6: clp }
    synonyms: [linalool]
    classes: [skin-sensitisers]
  - name: géraniol
    cas: { 106-24-1: clp }
    classes: [skin-sensitisers]
  - name: citral
    cas: { 5392-40-5: clp }
    classes: [skin-sensitisers]
  - name: citronellol
    cas: { 106-22-9: tsca }
    classes: [skin-sensitisers]
  - name: hydroxycitronellal
    cas: { 107-75-5: tsca }
    synonyms: ['7-hydroxy-3,7-diméthyloctanal']
    classes: [skin-sensitisers]
  - name: eugénol
    cas: { 97-53-0: pubchem }
    classes: [skin-sensitisers]
  - name: isoeugénol
    cas: { 97-54-1: clp }
    classes: [skin-sensitisers]
  - name: cinnamaldéhyde
    cas: { 104-55-2: clp }
    synonyms: [aldéhyde cinnamique, cinnamal]
    classes: [skin-sensitisers]
  - name: alcool cinnamique
    cas: { 104-54-1: pubchem }
    synonyms: [cinnamyl alcohol, 3-phenyl-2-propen-1-ol]
    classes: [skin-sensitisers]
  - name: hexylcinnamaldéhyde
    cas: { 101-86-0: tsca }
    synonyms: [hexyl cinnamal, 2-(phénylméthylène)octanal]
    classes: [skin-sensitisers]
  - name: coumarine
    cas: { 91-64-5: pubchem }
    synonyms: [coumarin]
    classes: [skin-sensitisers]
  - name: salicylate de benzyle
    cas: { 118-58-1: clp }
    synonyms: [benzyl salicylate]
    classes: [skin-sensitisers]
  - name: hydroxyisohexyl 3-cyclohexène carboxaldéhyde
    cas: { 31906-04-4: clp }
    synonyms: [Lyral, HICC]
    classes: [skin-sensitisers]
