import type { CatalogItem, LineType } from '../../../core/records/catalogItem';
import { sampleCatalogItem } from '../samples';

const item = (type: LineType, name: string, euros: number, unit: string): CatalogItem =>
  sampleCatalogItem(name, euros, { type, unit });

export const CATALOGUE = {
  protection: item('service', 'Protection des sols et du mobilier', 85, 'forfait'),
  cleaning: item('service', 'Nettoyage de fin de chantier', 70, 'forfait'),
  scaffolding: item('service', 'Échafaudage, montage et démontage', 640, 'forfait'),
  primer: item('supply', 'Sous-couche universelle, pot de 10 L', 58, 'u'),
  velvet: item('supply', 'Peinture acrylique velours, pot de 10 L', 112, 'u'),
  matt: item('supply', 'Peinture plafond mate, pot de 10 L', 84, 'u'),
  lacquer: item('supply', 'Laque satinée boiseries, pot de 2,5 L', 49.5, 'u'),
  siloxane: item('supply', 'Peinture façade siloxane, pot de 15 L', 189, 'u'),
  walls: item('labour', 'Peinture des murs, deux couches', 22, 'm²'),
  ceiling: item('labour', 'Peinture du plafond, deux couches', 27, 'm²'),
  skim: item('labour', 'Enduit de lissage et ponçage', 16, 'm²'),
  stripping: item('labour', 'Dépose de papier peint', 8.5, 'm²'),
  wallpaper: item('labour', 'Pose de papier peint intissé', 24, 'm²'),
  door: item('labour', 'Peinture de porte, deux faces', 95, 'u'),
  shutter: item('labour', 'Décapage et peinture de volet', 120, 'u'),
  facade: item('labour', 'Lavage et peinture de façade', 38, 'm²'),
};
