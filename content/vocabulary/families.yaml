# Exposure families, in browsing order. Every table belongs to at least one family.
- id: postures
  label: Gestes, postures et port de charges
  english: Movements, postures and lifting
  tables: [RG-57, RG-79, RG-98, RA-39, RA-53, RA-57bis]

- id: mineral-dusts
  label: Poussières et fibres minérales
  english: Mineral dusts and fibres
  tables:
    [
      RG-8,
      RG-20ter,
      RG-25,
      RG-30,
      RG-30bis,
      RG-30ter,
      RG-44,
      RG-44bis,
      RG-67,
      RG-78,
      RG-91,
      RG-93,
      RG-94,
      RA-14,
      RA-22,
      RA-47,
      RA-47bis,
      RA-47ter,
    ]

- id: noise
  label: Bruit
  english: Noise
  tables: [RG-42, RA-46]

- id: vibration
  label: Vibrations et chocs
  english: Vibration and impacts
  tables: [RG-69, RG-97, RA-29, RA-57]

- id: allergens
  label: Allergènes
  english: Allergens
  tables:
    [
      RG-2,
      RG-5,
      RG-8,
      RG-10,
      RG-10bis,
      RG-13,
      RG-15bis,
      RG-16,
      RG-31,
      RG-33,
      RG-36,
      RG-37,
      RG-37bis,
      RG-38,
      RG-41,
      RG-43,
      RG-47,
      RG-49,
      RG-49bis,
      RG-50,
      RG-51,
      RG-62,
      RG-63,
      RG-65,
      RG-66,
      RG-66bis,
      RG-70,
      RG-73,
      RG-74,
      RG-82,
      RG-84,
      RG-95,
      RA-12,
      RA-14,
      RA-25,
      RA-26,
      RA-28,
      RA-34,
      RA-35,
      RA-36,
      RA-43,
      RA-44,
      RA-45,
      RA-48,
    ]

- id: pesticides
  label: Pesticides
  english: Pesticides
  tables:
    [
      RG-9,
      RG-14,
      RG-20,
      RG-20bis,
      RG-26,
      RG-34,
      RG-102,
      RA-8,
      RA-10,
      RA-11,
      RA-13,
      RA-13bis,
      RA-23,
      RA-58,
      RA-59,
      RA-61,
    ]

- id: infectious-agents
  label: Agents infectieux
  english: Infectious agents
  tables:
    [
      RG-7,
      RG-18,
      RG-19,
      RG-24,
      RG-28,
      RG-40,
      RG-45,
      RG-46,
      RG-53,
      RG-54,
      RG-55,
      RG-56,
      RG-68,
      RG-76,
      RG-77,
      RG-80,
      RG-86,
      RG-87,
      RG-88,
      RG-92,
      RG-96,
      RG-100,
      RA-1,
      RA-2,
      RA-4,
      RA-5,
      RA-5bis,
      RA-6,
      RA-7,
      RA-15,
      RA-16,
      RA-30,
      RA-33,
      RA-38,
      RA-49,
      RA-50,
      RA-51,
      RA-52,
      RA-55,
      RA-56,
      RA-60,
    ]

- id: solvents
  label: Solvants
  english: Solvents
  tables:
    [
      RG-3,
      RG-4,
      RG-4bis,
      RG-9,
      RG-11,
      RG-12,
      RG-22,
      RG-59,
      RG-74,
      RG-84,
      RG-101,
      RA-8,
      RA-19,
      RA-19bis,
      RA-21,
      RA-41,
      RA-48,
    ]

- id: metals
  label: Métaux et métalloïdes
  english: Metals and metalloids
  tables:
    [
      RG-1,
      RG-2,
      RG-10,
      RG-10bis,
      RG-10ter,
      RG-20,
      RG-20bis,
      RG-20ter,
      RG-21,
      RG-33,
      RG-37,
      RG-37bis,
      RG-37ter,
      RG-39,
      RG-44,
      RG-44bis,
      RG-61,
      RG-61bis,
      RG-70,
      RG-70bis,
      RG-70ter,
      RG-73,
      RG-75,
      RG-94,
      RA-10,
      RA-12,
      RA-18,
      RA-34,
      RA-42,
    ]

- id: organic-dusts
  label: Poussières végétales et animales
  english: Plant and animal dusts
  tables: [RG-47, RG-66, RG-66bis, RG-90, RA-36, RA-45, RA-54]

- id: petroleum-coal
  label: Dérivés du pétrole et de la houille
  english: Petroleum and coal products
  tables:
    [
      RG-4,
      RG-4bis,
      RG-16,
      RG-16bis,
      RG-36,
      RG-36bis,
      RG-99,
      RA-19,
      RA-19bis,
      RA-25,
      RA-25bis,
      RA-35,
      RA-35bis,
    ]

- id: plastics-resins
  label: Plastiques, résines et caoutchouc
  english: Plastics, resins and rubber
  tables:
    [
      RG-15bis,
      RG-15ter,
      RG-43,
      RG-43bis,
      RG-49,
      RG-49bis,
      RG-51,
      RG-52,
      RG-52bis,
      RG-62,
      RG-65,
      RG-66,
      RG-82,
      RG-95,
      RG-99,
      RA-28,
      RA-28bis,
      RA-43,
    ]

- id: zoonoses
  label: Maladies transmises par les animaux
  english: Diseases caught from animals
  tables:
    [
      RG-18,
      RG-19,
      RG-24,
      RG-40,
      RG-46,
      RG-53,
      RG-56,
      RG-68,
      RG-86,
      RG-87,
      RG-88,
      RG-92,
      RG-96,
      RA-4,
      RA-5,
      RA-5bis,
      RA-6,
      RA-7,
      RA-15,
      RA-16,
      RA-30,
      RA-49,
      RA-50,
      RA-51,
      RA-52,
      RA-55,
      RA-56,
    ]

- id: gases
  label: Gaz toxiques
  english: Toxic gases
  tables: [RG-21, RG-26, RG-27, RG-32, RG-52, RG-52bis, RG-64, RG-89, RG-99, RA-23, RA-40]

- id: radiation
  label: Rayonnements
  english: Radiation
  tables: [RG-6, RG-71, RG-71bis, RA-20]

- id: medicines
  label: Médicaments
  english: Medicines
  tables: [RG-31, RG-38, RG-41, RG-65, RG-66, RG-89, RA-26]

- id: pressure-heat
  label: Pression, chaleur et milieu souterrain
  english: Pressure, heat and underground work
  tables: [RG-23, RG-28, RG-29, RG-58, RG-71, RG-71bis, RG-83]

- id: other-chemicals
  label: Autres produits chimiques
  english: Other chemicals
  tables:
    [
      RG-5,
      RG-8,
      RG-9,
      RG-13,
      RG-14,
      RG-15,
      RG-15bis,
      RG-15ter,
      RG-32,
      RG-43,
      RG-43bis,
      RG-49,
      RG-49bis,
      RG-50,
      RG-63,
      RG-72,
      RG-74,
      RG-81,
      RG-85,
      RA-13,
      RA-14,
      RA-28,
      RA-28bis,
    ]
