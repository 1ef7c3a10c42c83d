families: [other-chemicals, allergens]
classes:
  - id: aliphatic-amines
    label: amines aliphatiques
    links: { RG-49: amines aliphatiques, RG-49bis: amines aliphatiques }
  - id: alicyclic-amines
    label: amines alicycliques
    links: { RG-49: 'amines aliphatiques, alicycliques' }
  - id: ethanolamines
    label: éthanolamines
    links: { RG-49: éthanolamines, RG-49bis: éthanolamines }
entries:
  - name: amines aliphatiques
    synonyms: [alkylamines, polyamines aliphatiques, amines grasses, aliphatic amines]
    classes: [aliphatic-amines, skin-sensitisers, respiratory-sensitisers]
  - name: méthylamine
    cas: { 74-89-5: clp }
    synonyms: [monométhylamine]
    classes: [aliphatic-amines]
  - name: diméthylamine
    cas: { 124-40-3: labour_code }
    classes: [aliphatic-amines]
  - name: triméthylamine
    cas: { 75-50-3: labour_code }
    classes: [aliphatic-amines]
  - name: éthylamine
    cas: { 75-04-7: labour_code }
    synonyms: [monoéthylamine]
    classes: [aliphatic-amines]
  - name: diéthylamine
    cas: { 109-89-7: labour_code }
    classes: [aliphatic-amines]
  - name: triéthylamine
    cas: { 121-44-8: labour_code }
    classes: [aliphatic-amines]
  - name: diméthyléthylamine
    cas: { 598-56-1: clp }
    synonyms: [ethyldimethylamine, DMEA]
    classes: [aliphatic-amines]
  - name: propylamine
    cas: { 107-10-8: canada }
    synonyms: [n-propylamine]
    classes: [aliphatic-amines]
  - name: isopropylamine
    cas: { 75-31-0: clp }
    synonyms: [2-aminopropane]
    classes: [aliphatic-amines]
  - name: dipropylamine
    cas: { 142-84-7: clp }
    classes: [aliphatic-amines]
  - name: diisopropylamine
    cas: { 108-18-9: clp }
    classes: [aliphatic-amines]
  - name: diisopropyléthylamine
    cas: { 7087-68-5: tsca }
    synonyms: ['N,N-diisopropyléthylamine', DIPEA, N-éthyl-N-(1-méthyléthyl)-2-propanamine]
    classes: [aliphatic-amines]
  - name: butylamine
    cas: { 109-73-9: clp }
    synonyms: [n-butylamine]
    classes: [aliphatic-amines]
  - name: isobutylamine
    cas: { 78-81-9: canada }
    classes: [aliphatic-amines]
  - name: tert-butylamine
    cas: { 75-64-9: sandre }
    classes: [aliphatic-amines]
  - name: dibutylamine
    cas: { 111-92-2: clp }
    synonyms: [di-n-butylamine]
    classes: [aliphatic-amines]
  - name: tributylamine
    cas: { 102-82-9: pubchem }
    classes: [aliphatic-amines]
  - name: 2-éthylhexylamine
    cas: { 104-75-6: tsca }
    synonyms: [2-éthyl-1-hexanamine]
    classes: [aliphatic-amines]
  - name: octylamine
    cas: { 111-86-4: pubchem }
    synonyms: [1-octanamine]
    classes: [aliphatic-amines]
  - name: dodécylamine
    cas: { 124-22-1: pubchem }
    synonyms: [laurylamine]
    classes: [aliphatic-amines]
  - name: octadécylamine
    cas: { 124-30-1: clp }
    synonyms: [stéarylamine]
    classes: [aliphatic-amines]
  - name: oléylamine
    cas: { 112-90-3: clp }
    synonyms: ['(Z)-octadec-9-enylamine']
    classes: [aliphatic-amines]
  - name: amines de coco
    cas: { 61788-46-3: clp }
    synonyms: [cocoamine]
    classes: [aliphatic-amines]
  - name: amines de suif
    cas: { 61790-33-8: clp }
    classes: [aliphatic-amines]
  - name: allylamine
    cas: { 107-11-9: clp }
    classes: [aliphatic-amines]
  - name: N-(3-aminopropyl)-N-dodécylpropane-1,3-diamine
    cas: { 2372-82-9: tsca }
    synonyms: [laurylamine dipropylènediamine]
    classes: [aliphatic-amines, biocidal-products]
  - name: 1,2-diaminopropane
    cas: { 78-90-0: clp }
    synonyms: [propylènediamine]
    classes: [aliphatic-amines]
  - name: 1,3-diaminopropane
    cas: { 109-76-2: pubchem }
    synonyms: ['1,3-propanediamine']
    classes: [aliphatic-amines]
  - name: hexaméthylènediamine
    cas: { 124-09-4: clp }
    synonyms: ['1,6-diaminohexane', HMDA]
    classes: [aliphatic-amines]
  - name: tétraméthyléthylènediamine
    cas: { 110-18-9: clp }
    synonyms: ["N,N,N',N'-tétraméthyléthylènediamine", TEMED]
    classes: [aliphatic-amines]
  - name: pentaméthyldiéthylènetriamine
    cas: { 3030-47-5: clp }
    synonyms: [bis(2-diméthylaminoéthyl)(méthyl)amine, PMDETA]
    classes: [aliphatic-amines]
  - name: éthylènediamine
    cas: { 107-15-3: clp }
    synonyms: ['1,2-diaminoéthane', EDA]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
  - name: diéthylènetriamine
    cas: { 111-40-0: clp }
    synonyms: [DETA, "2,2'-iminodiéthylamine"]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
  - name: triéthylènetétramine
    cas: { 112-24-3: clp }
    synonyms: [TETA, trientine]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
  - name: tétraéthylènepentamine
    cas: { 112-57-2: clp }
    synonyms: [TEPA]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: pentaéthylènehexamine
    cas: { 4067-16-7: clp }
    synonyms: [PEHA]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: polyéthylènepolyamines
    cas: { 68131-73-7: clp }
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: dipropylènetriamine
    cas: { 56-18-8: clp }
    synonyms: ["3,3'-iminodi(propylamine)"]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: diméthylaminopropylamine
    cas: { 109-55-7: clp }
    synonyms: [DMAPA, 3-aminopropyldiméthylamine]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: diéthylaminopropylamine
    cas: { 104-78-9: clp }
    synonyms: [DEAPA, 3-aminopropyldiéthylamine]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: N-aminoéthylpipérazine
    cas: { 140-31-8: clp }
    synonyms: [2-pipérazin-1-yléthylamine, AEP]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: m-xylylènediamine
    cas: { 1477-55-0: pubchem }
    synonyms: [MXDA, '1,3-benzènediméthanamine', m-phénylènebis(méthylamine)]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: triméthylhexaméthylènediamine
    cas: { 25620-58-0: tsca, 25513-64-8: tsca }
    synonyms: ['triméthylhexane-1,6-diamine']
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: polyoxypropylènediamine
    synonyms: [polyétheramine]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: durcisseur aminé
    synonyms: [polyaminoamide, polyamidoamine]
    classes: [aliphatic-amines, epoxy-hardeners, skin-sensitisers]
  - name: amines alicycliques
    synonyms: [amines cycloaliphatiques]
    classes: [alicyclic-amines, skin-sensitisers]
    links: { RG-49bis: isophoronediamine }
  - name: isophoronediamine
    cas: { 2855-13-2: clp }
    synonyms: [IPDA, '3-aminométhyl-3,5,5-triméthylcyclohexylamine']
    classes: [alicyclic-amines, epoxy-hardeners, skin-sensitisers, respiratory-sensitisers]
    links: { RG-49bis: isophoronediamine, RG-66: isophoronediamine }
  - name: cyclohexylamine
    cas: { 108-91-8: clp }
    classes: [alicyclic-amines]
  - name: dicyclohexylamine
    cas: { 101-83-7: clp }
    classes: [alicyclic-amines]
  - name: N,N-diméthylcyclohexylamine
    cas: { 98-94-2: tsca }
    synonyms: [DMCHA, 'N,N-diméthylcyclohexanamine']
    classes: [alicyclic-amines]
  - name: 1,2-diaminocyclohexane
    cas: { 694-83-7: tsca }
    synonyms: ['1,2-cyclohexanediamine']
    classes: [alicyclic-amines, epoxy-hardeners]
  - name: 4,4'-méthylènebis(cyclohexylamine)
    cas: { 1761-71-3: tsca }
    synonyms: [PACM, "4,4'-méthylènebiscyclohexanamine"]
    classes: [alicyclic-amines, epoxy-hardeners, skin-sensitisers]
  - name: 2,2'-diméthyl-4,4'-méthylènebis(cyclohexylamine)
    cas: { 6864-37-5: clp }
    classes: [alicyclic-amines, epoxy-hardeners]
  - name: 1,3-bis(aminométhyl)cyclohexane
    cas: { 2579-20-6: tsca }
    synonyms: ['1,3-cyclohexanediméthanamine']
    classes: [alicyclic-amines, epoxy-hardeners]
  - name: morpholine
    cas: { 110-91-8: labour_code }
    classes: [alicyclic-amines]
  - name: pipérazine
    cas: { 110-85-0: clp }
    synonyms: [diéthylènediamine]
    classes: [alicyclic-amines, skin-sensitisers, respiratory-sensitisers]
    links: { RG-65: pipérazine, RG-66: pipérazine }
  - name: pipérazine (sels)
    cas: { 142-64-3: clp, 6094-40-2: clp, 1951-97-9: clp }
    synonyms: [chlorhydrate de pipérazine, dichlorhydrate de pipérazine, phosphate de pipérazine]
    classes: [skin-sensitisers, respiratory-sensitisers]
    links: { RG-65: pipérazine, RG-66: pipérazine }
  - name: éthanolamine
    cas: { 141-43-5: labour_code }
    synonyms: [monoéthanolamine, 2-aminoéthanol, MEA]
    classes: [ethanolamines, skin-sensitisers, respiratory-sensitisers]
  - name: diéthanolamine
    cas: { 111-42-2: clp }
    synonyms: ["2,2'-iminodiéthanol", DEA]
    classes: [ethanolamines, skin-sensitisers, respiratory-sensitisers]
  - name: triéthanolamine
    cas: { 102-71-6: sandre }
    synonyms: [trolamine, "2,2',2''-nitrilotriéthanol", TEA]
    classes: [ethanolamines, skin-sensitisers, respiratory-sensitisers]
  - name: N-méthyléthanolamine
    cas: { 109-83-1: clp }
    synonyms: [2-méthylaminoéthanol]
    classes: [ethanolamines]
  - name: N-méthyldiéthanolamine
    cas: { 105-59-9: clp }
    synonyms: [MDEA, "2,2'-(méthylimino)diéthanol"]
    classes: [ethanolamines]
  - name: diméthyléthanolamine
    cas: { 108-01-0: clp }
    synonyms: [2-diméthylaminoéthanol, DMAE]
    classes: [ethanolamines, respiratory-sensitisers]
  - name: diéthyléthanolamine
    cas: { 100-37-8: clp }
    synonyms: [2-diéthylaminoéthanol, DEAE]
    classes: [ethanolamines]
  - name: aminoéthyléthanolamine
    cas: { 111-41-1: clp }
    synonyms: [2-(2-aminoéthylamino)éthanol, AEEA]
    classes: [ethanolamines, skin-sensitisers, respiratory-sensitisers]
  - name: diglycolamine
    cas: { 929-06-6: pubchem }
    synonyms: [2-(2-aminoéthoxy)éthanol]
    classes: [aliphatic-amines]
  - name: isopropanolamine
    cas: { 78-96-6: clp }
    synonyms: [1-aminopropan-2-ol, MIPA]
    classes: [aliphatic-amines]
  - name: diisopropanolamine
    cas: { 110-97-4: clp }
    synonyms: ["1,1'-iminodipropan-2-ol"]
    classes: [aliphatic-amines]
  - name: triisopropanolamine
    cas: { 122-20-3: clp }
    synonyms: [TIPA]
    classes: [aliphatic-amines]
  - name: 2-amino-2-méthylpropanol
    cas: { 124-68-5: clp }
    synonyms: [aminométhylpropanol]
    classes: [aliphatic-amines]
