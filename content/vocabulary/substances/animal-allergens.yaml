families: [organic-dusts, allergens]
classes:
  - id: animal-allergens
    label: protéines animales
    links:
      RG-66: Élevage et manipulation d'animaux
      RG-66bis: l'élevage et la manipulation d'animaux
  - id: arthropods
    label: arthropodes
    links: { RG-66: arthropodes et de leurs larves, RG-66bis: les arthropodes }
  - id: aerosol-proteins
    label: protéines en aérosol
    links: { RG-66: toute protéine en aérosol }
entries:
  - name: allergènes animaux
    synonyms:
      [
        protéines animales,
        poils d'animaux,
        squames animales,
        poils de chat,
        poils de chien,
        poils de cheval,
        poils de vache,
        poils de lapin,
      ]
    classes: [animal-allergens, respiratory-sensitisers]
  - name: allergènes des animaux de laboratoire
    synonyms: [rat de laboratoire, souris de laboratoire]
    classes: [animal-allergens]
    links:
      RA-45:
        [
          élevage des petits animaux de laboratoire,
          "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - name: allergènes des produits de la mer
    synonyms:
      [
        crustacés,
        crevette,
        crabe,
        homard,
        mollusques,
        fruits de mer,
        farine de poisson,
        langoustine,
      ]
    classes: [respiratory-sensitisers]
    links: { RG-66: toute protéine en aérosol, RG-66bis: produits marins ou d'origine marine }
  - name: acariens
    synonyms: [acariens de stockage, Tyrophagus, Tyroglyphus, Glycyphagus, Dermanyssus gallinae]
    classes: [arthropods, respiratory-sensitisers]
  - name: allergènes d'insectes
    synonyms:
      [
        larves d'insectes,
        asticots,
        ténébrion,
        criquets,
        blattes,
        charançons,
        coléoptères,
        lépidoptères,
        papillons,
        mites,
        diptères,
        mouches,
        drosophiles,
        moustiques,
        hyménoptères,
        abeilles,
        hémiptères,
        grillons,
        vers de farine,
        chironomes,
      ]
    classes: [arthropods, respiratory-sensitisers]
  - name: plumes
    synonyms: [duvet, plumes et duvets]
    links:
      RG-66: Emploi de plumes et de duvets
      RG-66bis: poussières d'origine aviaire
      RA-45:
        [
          poussières d'origine aviaire,
          "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - name: protéines aviaires
    synonyms: [poussières aviaires, antigènes aviaires]
    links:
      RG-66: Élevage et manipulation d'animaux
      RG-66bis: poussières d'origine aviaire
      RA-45:
        [
          poussières d'origine aviaire,
          "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - name: fourrures
    synonyms: [poussière de fourrure]
    links:
      RG-66: fourrures et feutres naturels
      RG-66bis: manipulation de fourrures
      RA-45:
        [
          préparation de fourrures,
          "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - name: carmin
    cas: { 1343-78-8: tsca }
    synonyms: [carmin de cochenille, E120, carmine]
    classes: [respiratory-sensitisers]
    links: { RG-66: carmin et poudres d'insectes, RG-66bis: carmin cochenille }
  - name: séricine
    synonyms: [protéine de soie, soie grège]
    classes: [respiratory-sensitisers]
    links: { RG-66: séricine }
  - name: moisissures du fromage
    links:
      RG-66: pollens et spores
      RG-66bis: fromages (affinage)
      RA-45:
        [
          affinage de fromages,
          "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - name: protéines d'œuf
    synonyms: [poudre d'œuf, blanc d'œuf, ovalbumine]
    classes: [aerosol-proteins, respiratory-sensitisers]
  - name: protéines de lait
    synonyms: [poudre de lait, lactosérum]
    classes: [aerosol-proteins, respiratory-sensitisers]
  - name: caséine
    cas: { 9000-71-9: tsca }
    classes: [aerosol-proteins, respiratory-sensitisers]
  - name: gluten
    cas: { 8002-80-0: tsca }
    classes: [aerosol-proteins, respiratory-sensitisers]
  - name: allergènes d'arthropodes
    synonyms: [arachnides, araignées, scorpions, myriapodes, mille-pattes, écrevisses]
    classes: [arthropods, respiratory-sensitisers]
