# Skin and respiratory allergens.

classes:
  - id: flour-dust
    label: poussières de farine
    links:
      RG-63: emploi des enzymes et des produits en renfermant
      RG-65: farines de céréales
      RG-66: utilisations de farines
      RG-66bis: l'ensachage et l'utilisation des farines
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45:
        [
          "manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
          la farine et de son utilisation industrielle ou artisanale,
        ]
  - id: grain-dust
    label: poussières de céréales
    links:
      RG-66: broyage des grains de céréales
      RG-66bis: broyage des grains de céréales
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45:
        [
          stockage des graines de céréales alimentaires,
          "manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits",
        ]
  - id: mouldy-hay
    label: foin et végétaux moisis
    links:
      RA-45: manipulation de foin moisi ou de particules végétales moisies
  - id: animal-allergens
    label: allergènes des animaux
    links:
      RG-66: élevage et manipulation d'animaux
      RG-66bis: l'élevage et la manipulation d'animaux
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: seafood-allergens
    label: allergènes des produits de la mer
    links:
      RG-66: toute protéine en aérosol
      RG-66bis: produits marins ou d'origine marine
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: plant-allergens
    label: plantes allergisantes
    links:
      RG-65: plantes contenant des lactones sesquiterpéniques
      RG-66: pollens et spores
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: allergenic-products
    label: manipulation de produits allergisants
    links:
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: food-allergens
    label: légumes allergisants
    links:
      RG-65: ail et oignon
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
  - id: cleaning-products
    label: détergents et produits de nettoyage
    links:
      RG-65: [hypochlorites alcalins, agents détergents cationiques]
      RG-66: utilisation de détergents
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: disinfectants
    label: emploi de désinfectants
    links:
      RG-65: ammonium quaternaires et leurs sels
      RG-66: travaux de désinfection et de stérilisation
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: latex-gloves
    label: gants en latex
    links:
      RG-95: utilisation d'objets en latex naturel
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: cyanoacrylate-adhesives
    label: colles cyanoacrylates
    links:
      RG-66: utilisation de colles au cyanoacrylate
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: rosin-flux
    label: flux de brasage à la colophane
    links:
      RG-65: colophane et ses dérivés
      RG-66: colophane chauffée, notamment de la soudure en électronique
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: heated-plastics
    label: fumées de plastiques chauffés
    links:
      RG-66: produits de pyrolyse du chlorure de polyvinyle
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: acrylate-products
    label: produits acryliques
    links:
      RG-65: acrylates et méthacrylates
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
  - id: sulphites
    label: emploi de sulfites
    links:
      RG-66: travaux exposant aux sulfites, aux bisulfites
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: enzymes
    label: emploi d'enzymes
    links:
      RG-63: emploi des enzymes et des produits en renfermant
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: antibiotics
    label: manipulation d'antibiotiques
    links:
      RG-31: la manipulation ou l'emploi d'aminoglycosides
      RG-41: la préparation ou l'emploi des bétalactamines
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - id: chlorpromazine-treatment
    label: administration de chlorpromazine
    links:
      RG-38: application des traitements à la chlorpromazine
      RA-26: services médicaux ou socio-médicaux dépendant d'organismes ou d'institutions relevant du régime agricole
  - id: furs
    label: manipulation de fourrures
    links:
      RG-66: manipulation des fourrures et feutres naturels
      RG-66bis: manipulation de fourrures
      RG-68: transport et manipulation de peaux
      RA-7: transport et manipulation de peaux
      RA-45: préparation de fourrures
  - id: air-conditioned-offices
    label: bureaux climatisés
    links:
      RG-66bis: de bureaux ou d'habitation dont l'atmosphère est climatisée
