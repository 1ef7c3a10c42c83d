families: [pesticides]
classes:
  - id: biocidal-products
    label: produits employés comme biocides
    links:
      RG-102: ainsi qu'aux biocides et aux antiparasitaires vétérinaires
      RA-58: ainsi qu'aux biocides et aux antiparasitaires vétérinaires
      RA-59: ainsi qu'aux biocides et aux antiparasitaires vétérinaires
      RA-61: ainsi qu'aux biocides et aux antiparasitaires vétérinaires
entries:
  - name: biocides
    synonyms: [produits biocides, algicides, biocidal products]
    classes: [biocidal-products]
  - name: produits de traitement du bois
    synonyms: [produits de préservation du bois, Xylophène, anti-termites, wood preservatives]
    classes: [biocidal-products]
    links:
      RG-14: lutte contre les xylophages
      RA-10: bois traités à partir d'arsenic
      RA-13: lutte contre les xylophages
      RA-13bis: traitements des bois coupés
  - name: produits antisalissures
    synonyms: [antifouling]
    classes: [biocidal-products]
  - name: oxyde de tributylétain
    cas: { 56-35-9: sandre }
    synonyms: [TBTO, tributyltin oxide]
    classes: [biocidal-products, fungicides]
  - name: tributylétain
    cas: { 36643-28-4: sandre }
    synonyms: [TBT, tributyltin]
    classes: [biocidal-products]
  - name: pyrithione de zinc
    cas: { 13463-41-7: sandre }
    synonyms: [zinc pyrithione]
    classes: [biocidal-products, fungicides]
  - name: naphténate de cuivre
    cas: { 1338-02-9: clp }
    synonyms: [copper naphthenate]
    classes: [biocidal-products, fungicides]
  - name: octaborate de disodium
    cas: { 12008-41-2: clp, 12280-03-4: clp }
    synonyms: [disodium octaborate]
    classes: [biocidal-products, fungicides]
  - name: 2-phénylphénol
    cas: { 90-43-7: sandre }
    synonyms: [orthophénylphénol, OPP, biphényl-2-ol]
    classes: [biocidal-products, fungicides, skin-sensitisers]
  - name: orthophénylphénate de sodium
    cas: { 132-27-4: c3po }
    synonyms: [sodium orthophenylphenate]
    classes: [biocidal-products, fungicides]
  - name: TCMTB
    cas: { 21564-17-0: sandre }
    synonyms: [2-(thiocyanométhylthio)benzothiazole]
    classes: [biocidal-products, fungicides, skin-sensitisers]
  - name: hypochlorite de calcium
    cas: { 7778-54-3: clp }
    synonyms: [calcium hypochlorite]
    classes: [biocidal-products]
  - name: dichloroisocyanurate de sodium
    cas: { 2893-78-9: c3po, 51580-86-0: c3po }
    synonyms: [troclosène sodique, DCCNa, sodium dichloroisocyanurate]
    classes: [biocidal-products]
  - name: acide trichloroisocyanurique
    cas: { 87-90-1: clp }
    synonyms: [symclosène, trichloroisocyanuric acid]
    classes: [biocidal-products]
  - name: acide peracétique
    cas: { 79-21-0: c3po }
    synonyms: [peracetic acid]
    classes: [biocidal-products]
  - name: chlorophène
    cas: { 120-32-1: sandre }
    synonyms: [clorophene, 2-benzyl-4-chlorophénol]
    classes: [biocidal-products, skin-sensitisers]
  - name: cybutryne
    cas: { 28159-98-0: sandre }
    synonyms: [Irgarol]
    classes: [biocidal-products]
  - name: cyphénothrine
    cas: { 39515-40-7: sandre }
    synonyms: [cyphenothrin]
    classes: [biocidal-products]
  - name: DEET
    cas: { 134-62-3: sandre }
    synonyms: ['N,N-diéthyl-m-toluamide']
    classes: [biocidal-products]
  - name: imiprothrine
    cas: { 72963-72-5: clp }
    synonyms: [imiprothrin]
    classes: [biocidal-products]
  - name: phénothrine
    cas: { 26002-80-2: sandre }
    synonyms: [phenothrin]
    classes: [biocidal-products]
  - name: pralléthrine
    cas: { 23031-36-9: clp }
    synonyms: [prallethrin]
    classes: [biocidal-products]
  - name: sulfluramide
    cas: { 4151-50-2: tsca }
    synonyms: [sulfluramid]
    classes: [biocidal-products]
  - name: tétraméthrine
    cas: { 7696-12-0: sandre }
    synonyms: [tetramethrin]
    classes: [biocidal-products]
  - name: transfluthrine
    cas: { 118712-89-3: sandre }
    synonyms: [transfluthrin]
    classes: [biocidal-products]
