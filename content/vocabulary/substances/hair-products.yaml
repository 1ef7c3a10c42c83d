families: [allergens]
entries:
  - name: paraphénylènediamine
    cas: { 106-50-3: clp, 624-18-0: clp }
    synonyms: [p-phénylènediamine, PPD, '1,4-diaminobenzène']
    classes: [aromatic-amines, skin-sensitisers, respiratory-sensitisers]
  - name: teinture capillaire
    synonyms:
      [
        coloration capillaire,
        coloration d'oxydation,
        teinture pour cheveux,
        coloration cheveux,
        colorant capillaire,
        hair dye,
      ]
    classes: [aromatic-amines, skin-sensitisers, respiratory-sensitisers]
  - name: paratoluènediamine
    cas: { 95-70-5: clp }
    synonyms: ['toluène-2,5-diamine', '2,5-diaminotoluène', PTD]
    classes: [aromatic-amines, skin-sensitisers]
  - name: sulfate de paratoluènediamine
    cas: { 615-50-9: pubchem }
    synonyms: ['toluene-2,5-diamine sulfate', 2-methyl-p-phenylenediamine sulphate]
    classes: [aromatic-amines, skin-sensitisers]
  - name: 4-aminophénol
    cas: { 123-30-8: clp }
    synonyms: [p-aminophénol, para-aminophénol]
    classes: [aromatic-amines, skin-sensitisers]
  - name: 3-aminophénol
    cas: { 591-27-5: clp }
    synonyms: [m-aminophénol, méta-aminophénol]
    classes: [aromatic-amines, skin-sensitisers]
  - name: 2-aminophénol
    cas: { 95-55-6: clp }
    synonyms: [o-aminophénol, ortho-aminophénol]
    classes: [aromatic-amines, skin-sensitisers]
  - name: 4-amino-2-hydroxytoluène
    cas: { 2835-95-2: tsca }
    synonyms: [5-amino-o-crésol, 5-amino-2-méthylphénol]
    classes: [aromatic-amines, skin-sensitisers]
  - name: 2-nitro-p-phénylènediamine
    cas: { 5307-14-2: pubchem }
    synonyms: ['2-nitro-1,4-benzènediamine']
    classes: [aromatic-amines, skin-sensitisers]
  - name: 2,4-diaminoanisole
    cas: { 615-05-4: clp }
    synonyms: [4-méthoxy-m-phénylènediamine]
    classes: [aromatic-amines, skin-sensitisers]
  - name: dichlorhydrate de 2,4-diaminophénoxyéthanol
    cas: { 66422-95-5: tsca }
    synonyms: ['2,4-diaminophenoxyethanol HCl']
    classes: [aromatic-amines, skin-sensitisers]
  - name: thioglycolate d'ammonium
    cas: { 5421-46-5: tsca }
    synonyms: [ammonium thioglycolate, mercaptoacétate d'ammonium, liquide de permanente]
    classes: [skin-sensitisers]
    links: { RG-65: thioglycolate d'ammonium }
  - name: monothioglycolate de glycérol
    cas: { 30618-84-9: tsca }
    synonyms: [glyceryl thioglycolate]
    classes: [skin-sensitisers]
  - name: résorcine
    cas: { 108-46-3: clp }
    synonyms: [résorcinol, '1,3-benzènediol']
    classes: [skin-sensitisers]
  - name: henné
    synonyms: [henna, Lawsonia inermis]
    classes: [respiratory-sensitisers]
    links: { RG-66: henné }
