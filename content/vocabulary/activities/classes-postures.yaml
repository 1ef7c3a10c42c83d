# Postures, repeated movements and manual handling.

classes:
  - id: upper-limb-movements
    label: gestes répétés du bras et de la main
    links:
      RG-57:
        [
          maintien de l'épaule sans soutien en abduction,
          mouvements répétés de préhension,
          mouvements répétés ou prolongés,
        ]
      RA-39:
        [
          mouvements répétés ou forcés de l'épaule,
          mouvements répétés de préhension,
          mouvements répétés ou prolongés,
        ]
  - id: repeated-gripping
    label: gestes répétés de la main et du coude
    links:
      RG-57: [mouvements répétés de préhension, mouvements répétés ou prolongés]
      RA-39: [mouvements répétés de préhension, mouvements répétés ou prolongés]
  - id: hand-movements
    label: gestes répétés du poignet et des doigts
    links:
      RG-57:
        [
          mouvements répétés ou prolongés d'extension du poignet,
          tendons fléchisseurs ou extenseurs de la main et des doigts,
        ]
      RA-39:
        [
          mouvements répétés ou prolongés d'extension du poignet,
          tendons fléchisseurs ou extenseurs de la main et des doigts,
        ]
  - id: raised-arms
    label: bras écartés du corps ou levés
    links:
      RG-57: maintien de l'épaule sans soutien en abduction
      RA-39: mouvements répétés ou forcés de l'épaule
  - id: elbow-pressure
    label: travail en appui sur les coudes
    links:
      RG-57: appui prolongé sur la face postérieure du coude
      RA-39: appui prolongé sur la face postérieure du coude
  - id: kneeling
    label: travail à genoux ou accroupi
    links:
      RG-57: [appui prolongé sur le genou, assis sur les talons ou accroupi]
      RG-79: en position agenouillée ou accroupie
      RA-39: [appui prolongé sur le genou, position accroupie prolongée]
      RA-53: en position agenouillée ou accroupie
  - id: climbing
    label: montées et descentes répétées
    links:
      RG-57: montée ou descente d'escalier, d'escabeau ou d'échelle
      RA-39: mouvements répétés d'extension ou de flexion
  - id: knee-movements
    label: flexions rapides du genou
    links:
      RG-57:
        [
          mouvements rapides du genou en flexion et extension,
          mouvements répétés et rapides du genou,
        ]
      RA-39: mouvements répétés d'extension ou de flexion
  - id: tiptoe-posture
    label: efforts sur la pointe des pieds
    links:
      RG-57: station prolongée sur la pointe des pieds
      RA-39: station prolongée sur la pointe des pieds
  - id: loads-construction
    label: charges lourdes sur les chantiers
    links:
      RG-98: dans le bâtiment, le gros œuvre, les travaux publics
      RA-57bis: dans les entreprises artisanales rurales
  - id: loads-industrial-sites
    label: charges lourdes sur les chantiers urbains ou industriels
    links:
      RG-98: dans le bâtiment, le gros œuvre, les travaux publics
  - id: loads-public-works
    label: charges lourdes dans les travaux publics
    links:
      RG-98: le gros œuvre, les travaux publics
  - id: loads-freight
    label: manutention du fret
    links:
      RG-98: fret routier, maritime, ferroviaire, aérien
      RA-57bis: la livraison, le stockage et la répartition des produits
  - id: loads-storage
    label: charges lourdes en livraison et stockage
    links:
      RG-98: le stockage et la répartition des produits
      RA-57bis: le stockage et la répartition des produits
  - id: loads-delivery
    label: charges lourdes en livraison
    links:
      RG-98: dans la livraison
      RA-57bis: dans la livraison
  - id: loads-manufacturing
    label: charges lourdes en fabrication
    links:
      RG-98: le chargement et le déchargement en cours de fabrication
      RA-57bis: le chargement et le déchargement en cours de fabrication
  - id: loads-mining
    label: charges lourdes en mine ou en carrière
    links:
      RG-98: dans les mines et carrières
  - id: loads-waste
    label: manutention des déchets
    links:
      RG-98: ramassage d'ordures ménagères et de déchets industriels
  - id: loads-patients
    label: manutention de personnes
    links:
      RG-98: soins médicaux et paramédicaux incluant la manutention de personnes
  - id: loads-stretchers
    label: brancardage et transport des malades
    links:
      RG-98: brancardage et du transport des malades
  - id: loads-funerals
    label: charges lourdes des travaux funéraires
    links:
      RG-98: dans les travaux funéraires
  - id: loads-farming
    label: charges lourdes agricoles et forestières
    links:
      RG-98: produits industriels et alimentaires, agricoles et forestiers
      RA-57bis: exploitations agricoles et forestières, les scieries
  - id: loads-landscaping
    label: charges lourdes des travaux agricoles et paysagers
    links:
      RA-57bis: entreprises de travaux agricoles, les entreprises de travaux paysagers
  - id: loads-aquaculture
    label: charges lourdes en aquaculture
    links:
      RA-57bis: établissements de conchyliculture et de pisciculture
