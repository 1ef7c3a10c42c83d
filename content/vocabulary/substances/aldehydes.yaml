families: [solvents]
classes:
  - id: aldehyde-solvents
    label: aldéhydes
    links: { RG-84: aldéhydes, RA-48: aldéhydes }
entries:
  - name: acétaldéhyde
    cas: { 75-07-0: clp }
    synonyms: [éthanal, aldéhyde acétique]
    classes: [aldehyde-solvents]
  - name: propionaldéhyde
    cas: { 123-38-6: clp }
    synonyms: [propanal, aldéhyde propionique]
    classes: [aldehyde-solvents]
  - name: butyraldéhyde
    cas: { 123-72-8: clp }
    synonyms: [butanal, aldéhyde butyrique]
    classes: [aldehyde-solvents]
  - name: isobutyraldéhyde
    cas: { 78-84-2: pubchem }
    synonyms: [2-méthylpropanal]
    classes: [aldehyde-solvents]
  - name: valéraldéhyde
    cas: { 110-62-3: sandre }
    synonyms: [pentanal]
    classes: [aldehyde-solvents]
  - name: benzaldéhyde
    cas: { 100-52-7: clp }
    synonyms: [aldéhyde benzoïque]
    classes: [aldehyde-solvents]
  - name: crotonaldéhyde
    cas: { 4170-30-3: clp }
    synonyms: [2-buténal]
    classes: [aldehyde-solvents]
  - name: furfural
    cas: { 98-01-1: clp }
    synonyms: [2-furaldéhyde, furfurol, aldéhyde furfurylique]
    classes: [aldehyde-solvents, skin-sensitisers, respiratory-sensitisers]
    links: { RG-74: émanations de furfural }
  - name: alcool furfurylique
    cas: { 98-00-0: clp }
    synonyms: [furfuryl alcohol, 2-furylméthanol]
    classes: [alcohols, skin-sensitisers, respiratory-sensitisers]
    links: { RG-74: alcool furfurylique }
  - name: résines furaniques
    synonyms: [résine furannique, sable furanique]
    links: { RG-74: furfural et d'alcool furfurylique }
