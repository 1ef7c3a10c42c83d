families: [organic-dusts, allergens]
classes:
  - id: cereal-flours
    label: farines de céréales
    links:
      RG-65: Farines de céréales
      RG-66: utilisations de farines
      RG-66bis: l'utilisation des farines
      RA-45:
        [
          ensachage de la farine,
          "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - id: cereal-grains
    label: grains de céréales
    links:
      RG-66: Broyage des grains de céréales alimentaires
      RG-66bis: broyage des grains de céréales
      RA-45:
        [
          graines de céréales alimentaires,
          "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - id: plant-dusts
    label: poussières végétales
    links: { RG-66: Exposition à des poussières végétales }
  - id: plant-gums
    label: gommes végétales
    links:
      RG-66: 'gomme végétales : pulvérisées (arabique, adragante, psyllium, karaya notamment)'
entries:
  - name: farine
    synonyms: [poussière de farine, farine de céréales, flour]
    classes: [cereal-flours, skin-sensitisers]
  - name: farine de blé
    synonyms: [farine de froment]
    classes: [cereal-flours, skin-sensitisers]
  - name: farine de seigle
    classes: [cereal-flours, skin-sensitisers]
  - name: farine d'orge
    classes: [cereal-flours, skin-sensitisers]
  - name: farine de maïs
    classes: [cereal-flours, skin-sensitisers]
  - name: poussières de céréales
    synonyms: [céréales, poussière de grain, grain dust]
    classes: [cereal-grains]
  - name: blé
    synonyms: [froment, poussière de blé]
    classes: [cereal-grains]
  - name: orge
    synonyms: [poussière d'orge]
    classes: [cereal-grains]
  - name: seigle
    classes: [cereal-grains]
  - name: avoine
    classes: [cereal-grains]
  - name: poussière de maïs
    classes: [cereal-grains]
  - name: poussière de riz
    classes: [cereal-grains]
  - name: poussières végétales
    classes: [plant-dusts, respiratory-sensitisers]
    links: { RG-66bis: Travaux suivants exposant à des poussières végétales }
  - name: sarrasin
    synonyms: [farine de sarrasin]
    classes: [plant-dusts, respiratory-sensitisers]
  - name: légumineuses
    synonyms: [papilionacées, lupin, farine de lupin, haricot, fève, luzerne]
    classes: [plant-dusts, respiratory-sensitisers]
  - name: ombellifères
    synonyms: [apiacées, coriandre, fenouil, céleri, carotte, persil]
    classes: [plant-dusts, respiratory-sensitisers]
  - name: labiées
    synonyms: [lamiacées, thym, lavande, menthe, romarin, sauge]
    classes: [plant-dusts, respiratory-sensitisers]
  - name: solanacées
    synonyms: [pomme de terre, tomate, poivron, aubergine]
    classes: [plant-dusts, respiratory-sensitisers]
  - name: asparagées
    synonyms: [asperge]
    classes: [plant-dusts, respiratory-sensitisers]
  - name: épices
    synonyms: [poussière d'épices]
    classes: [plant-dusts, respiratory-sensitisers]
  - name: soja
    synonyms: [farine de soja, poussière de soja, tourteau de soja]
    classes: [respiratory-sensitisers]
    links:
      RG-66: Manipulation du café vert et du soja
      RG-66bis: 'du café vert, du thé, du soja'
  - name: café vert
    synonyms: [poussière de café]
    classes: [respiratory-sensitisers]
    links: { RG-66: manipulation du café vert, RG-66bis: manipulation du café vert }
  - name: poussière de thé
    synonyms: [feuilles de thé]
    classes: [respiratory-sensitisers]
    links:
      RG-66: Exposition à des poussières végétales
      RG-66bis: 'manipulation du café vert, du thé'
  - name: poussière de tabac
    synonyms: [feuilles de tabac]
    classes: [respiratory-sensitisers, skin-sensitisers]
    links: { RG-66: Préparation et manipulation du tabac, RG-66bis: du tabac }
  - name: houblon
    classes: [respiratory-sensitisers, plant-dusts]
    links: { RG-66bis: du houblon }
  - name: malt
    synonyms: [poussière de malt]
    classes: [respiratory-sensitisers, plant-dusts]
    links: { RG-66bis: malt }
  - name: paprika
    classes: [respiratory-sensitisers, plant-dusts]
    links: { RG-66bis: paprika }
  - name: liège
    synonyms: [poussière de liège]
    classes: [respiratory-sensitisers, plant-dusts]
    links: { RG-66bis: liège }
  - name: bagasse
    synonyms: [bagasse de canne à sucre]
    classes: [respiratory-sensitisers, plant-dusts]
    links: { RG-66bis: bagasse de la canne à sucre }
  - name: foin moisi
    synonyms: [foin, poussière de foin, paille moisie, fourrage moisi]
    classes: [plant-dusts]
    links: { RA-45: foin moisi ou de particules végétales moisies }
  - name: pâte à papier
    classes: [respiratory-sensitisers]
    links: { RG-66bis: pâte à papier }
  - name: algues
    classes: [respiratory-sensitisers]
    links: { RG-66bis: algues et alginates }
  - name: alginates
    cas: { 9005-32-7: tsca, 9005-38-3: tsca }
    synonyms: [alginate de sodium, acide alginique]
    classes: [respiratory-sensitisers]
    links: { RG-66bis: algues et alginates }
  - name: champignons comestibles
    synonyms: [champignon de Paris, champignons de couche, pleurote, shiitaké]
    links:
      RG-66: pollens et spores
      RG-66bis: champignons comestibles
      RA-45:
        [
          culture des champignons de couche,
          "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - name: moisissures
    synonyms: [spores de moisissures, spores fongiques, actinomycètes]
    links:
      RG-66: pollens et spores
      RG-66bis: spores de moisissures ou à des actinomycètes
      RA-45:
        [
          particules végétales moisies,
          "Manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - name: pollens
    synonyms: [pollen de graminées]
    classes: [respiratory-sensitisers]
    links: { RG-66: pollens et spores }
  - name: lycopode
    synonyms: [poudre de lycopode]
    classes: [respiratory-sensitisers]
    links: { RG-66: 'spores, notamment de lycopode' }
  - name: ricin
    synonyms: [tourteau de ricin, graines de ricin]
    classes: [respiratory-sensitisers]
    links: { RG-66: "résidus d'extraction des huiles, notamment de ricin" }
  - name: ambrette
    synonyms: [graines d'ambrette]
    classes: [respiratory-sensitisers]
    links: { RG-66: de ricin et d'ambrette }
  - name: gypsophile
    synonyms: [Gypsophila paniculata]
    classes: [respiratory-sensitisers]
    links: { RG-66: Manipulation de gypsophile }
  - name: gommes végétales
    classes: [plant-gums, respiratory-sensitisers]
  - name: gomme arabique
    cas: { 9000-01-5: tsca }
    synonyms: [gomme d'acacia, gum arabic]
    classes: [plant-gums, respiratory-sensitisers]
  - name: gomme adragante
    cas: { 9000-65-1: tsca }
    synonyms: [gum tragacanth, gomme adraganthe]
    classes: [plant-gums, respiratory-sensitisers]
  - name: gomme karaya
    cas: { 9000-36-6: tsca }
    synonyms: [karaya gum]
    classes: [plant-gums, respiratory-sensitisers]
  - name: gomme de guar
    cas: { 9000-30-0: tsca }
    synonyms: [guar gum]
    classes: [plant-gums, respiratory-sensitisers]
  - name: gomme de caroube
    cas: { 9000-40-2: tsca }
    synonyms: [carob gum]
    classes: [plant-gums, respiratory-sensitisers]
  - name: psyllium
    synonyms: [ispaghul]
    classes: [plant-gums, respiratory-sensitisers]
